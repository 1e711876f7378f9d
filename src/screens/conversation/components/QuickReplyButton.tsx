import { isReceivedEnquiry } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useQuickReplyPicker } from '@/screens/shared/useQuickReplyPicker';
import { useSession } from '@/state/session/session.context';

import { useThread } from '../thread.context';

/** Appears in a provider's enquiries, and in every chat of a user who has a quick reply. */
export function QuickReplyButton({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { quickReplies } = useSession();
  const { getConversation } = useThread();
  const openPicker = useQuickReplyPicker(onSelect);
  const isVisible = useValue(() => {
    const membership = getConversation()?.membership;
    return (
      (quickReplies.listReplies() ?? []).length > 0 || (membership && isReceivedEnquiry(membership))
    );
  });

  if (!isVisible) return null;
  return (
    <IconButton
      icon="lightning-bolt-outline"
      label={t('quickReplies.title')}
      onPress={openPicker}
    />
  );
}
