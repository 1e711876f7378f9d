import type { Membership } from '@domain/conversation';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { useConversationTitle } from './useConversationTitle';

interface RecipientHeaderProps {
  title: string;
  membership: Membership;
}

/** The header of a form that sends to a conversation. A link can open it, so it names the peer. */
export function RecipientHeader({ title, membership }: RecipientHeaderProps): ReactNode {
  const recipientName = useConversationTitle(membership);
  return (
    <StackHeader>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="foregroundMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
      >
        {recipientName}
      </AppText>
    </StackHeader>
  );
}
