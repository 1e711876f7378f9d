import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextWithFooter } from '@/components/chat/TextWithFooter';
import { AppText } from '@/components/ui/AppText';

import type { MessageBodyProps, MessageKind } from './message-kind';

function UnsupportedBody({ footer }: MessageBodyProps<unknown>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextWithFooter footer={footer}>
      <AppText color="foregroundMuted">{t('chat.unsupportedMessage')}</AppText>
    </TextWithFooter>
  );
}

/** Stands for a kind that a later release sends. */
export const unsupportedMessageKind: MessageKind<unknown> = {
  Body: UnsupportedBody,
  summarizeContent: (_content, { t }) => ({ text: t('chat.unsupportedMessage'), icon: 'update' }),
};
