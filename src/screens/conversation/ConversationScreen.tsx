import { useValue } from '@legendapp/state/react';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useApplication } from '@/state/application/application.context';

import { ConversationFooter } from './components/ConversationFooter';
import { ConversationHeader } from './components/ConversationHeader';
import { MessageList } from './components/MessageList';
import { PeerIdentitySkeleton, ThreadSkeleton } from './components/ThreadSkeleton';
import { UnknownSenderNotice } from './components/UnknownSenderNotice';
import { useOpenThread } from './conversation.flows';
import { ThreadContext } from './thread.context';
import { VoicePlayerProvider } from './voice/voice-player.context';

// From iOS 26, the back gesture covers the whole screen, where it would take the swipe to reply.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

type ConversationParameters = {
  conversationId: string;
  /** Opens the thread at this message, and highlights it. */
  messageId?: string;
};

export function ConversationScreen(): ReactNode {
  const { conversationId, messageId } = useLocalSearchParams<ConversationParameters>();
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ConversationContent
        key={`${conversationId}/${messageId}`}
        conversationId={conversationId}
        messageId={messageId}
      />
    </Screen>
  );
}

function ConversationContent({ conversationId, messageId }: ConversationParameters): ReactNode {
  const { t } = useTranslation();
  const thread = useOpenThread(conversationId, messageId);
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  const isLoaded = useValue(thread.state$.isLoaded);
  const membership = useValue(thread.getConversation)?.membership;

  if (membership === undefined && isOnline && !isLoaded) {
    return (
      <>
        <StackHeader hasBorder>
          <PeerIdentitySkeleton />
        </StackHeader>
        <ThreadSkeleton />
      </>
    );
  }
  if (membership === undefined) {
    return (
      <>
        <StackHeader />
        <EmptyView
          icon="message-off-outline"
          title={t('chat.notFoundTitle')}
          message={t('chat.notFoundMessage')}
          primaryAction={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </>
    );
  }
  return (
    <ThreadContext value={thread}>
      <ConversationHeader membership={membership} />
      <OfflineBanner />
      <UnknownSenderNotice membership={membership} />
      <VoicePlayerProvider>
        {isLoaded ? <MessageList /> : <ThreadSkeleton />}
        <ConversationFooter membership={membership} />
      </VoicePlayerProvider>
    </ThreadContext>
  );
}
