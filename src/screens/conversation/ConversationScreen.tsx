import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';

import { ConversationFooter } from './components/ConversationFooter';
import { ConversationHeader } from './components/ConversationHeader';
import { MessageList } from './components/MessageList';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { UnknownSenderNotice } from './components/UnknownSenderNotice';
import { useOpenThread } from './conversation.flows';
import { ThreadContext } from './thread.context';

export function ConversationScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return (
    <Screen>
      <ConversationContent key={conversationId} conversationId={conversationId} />
    </Screen>
  );
}

function ConversationContent({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const thread = useOpenThread(conversationId);
  const isLoaded = useValue(thread.state$.isLoaded);
  const membership = useValue(thread.getConversation)?.membership;

  if (membership === undefined) {
    return (
      <>
        <StackHeader />
        {isLoaded && (
          <EmptyView
            icon="message-off-outline"
            title={t('chat.notFoundTitle')}
            message={t('chat.notFoundMessage')}
          />
        )}
      </>
    );
  }
  return (
    <ThreadContext value={thread}>
      <ConversationHeader membership={membership} />
      <OfflineBanner />
      <UnknownSenderNotice membership={membership} />
      {isLoaded ? <MessageList /> : <ThreadSkeleton />}
      <ConversationFooter membership={membership} />
    </ThreadContext>
  );
}
