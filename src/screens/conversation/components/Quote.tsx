import type { Membership } from '@domain/conversation';
import type { Message } from '@domain/message';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteLayout } from '@/components/chat/QuoteLayout';
import { resolveMessageKind } from '@/screens/message-kinds/resolve-message-kind';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';

import { useThread } from '../thread.context';

/** The sender and the summary of the message that a reply refers to. */
export function Quote({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const { quotes, getConversation } = useThread();
  const message = useValue(() => quotes.getQuotedMessage(messageId));
  const membership = useValue(getConversation)?.membership;

  useEffect(() => quotes.watchMessage(messageId), [quotes, messageId]);

  if (message && membership) return <LoadedQuote message={message} membership={membership} />;
  return (
    <QuoteLayout
      title={t('messageActions.originalMessage')}
      text={t(message === null ? 'attachments.unavailable' : 'common.loading')}
    />
  );
}

function LoadedQuote({
  message,
  membership,
}: {
  message: Message;
  membership: Membership;
}): ReactNode {
  const { t } = useTranslation();
  const peerName = useConversationTitle(membership);
  const isOwn = message.senderId === membership.userId;
  const { summarizeContent, content } = resolveMessageKind(message.content);
  const { text, icon } = summarizeContent(content, { t, isOwn });
  return <QuoteLayout title={isOwn ? t('attachments.you') : peerName} text={text} icon={icon} />;
}
