import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { playHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN } from '@/constants/layout';
import type { Conversation } from '@/lib/chat/conversation.repository';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { useChatMenuItems } from '@/screens/shared/useChatMenuItems';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useMenu } from '@/screens/shared/useMenu';
import { useSession } from '@/state/session/session.context';

import { ChatIndicators } from './ChatIndicators';
import { ChatSnippet } from './ChatSnippet';
import { ChatTitleLine } from './ChatTitleLine';

export const CHAT_AVATAR_SIZE = 52;

export const ChatRow = memo(function ChatRow({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { chats } = useSession();
  const conversation = useValue(() => chats.getConversation(conversationId));
  return conversation && <ChatRowContent conversation={conversation} />;
});

interface ChatRowContentProps {
  conversation: Conversation;
  /** The folded words to highlight in the title. */
  searchTerms?: string[];
}

export function ChatRowContent({ conversation, searchTerms }: ChatRowContentProps): ReactNode {
  const { t } = useTranslation();
  const { membership, lastMessage, unreadCount } = conversation;
  const title = useConversationTitle(membership);
  const openMenu = useMenu(title, useChatMenuItems(conversation));

  function openChat(): void {
    Keyboard.dismiss();
    router.navigate(`/conversation/${membership.conversationId}`);
  }

  function handleLongPress(): void {
    playHaptic('impact');
    openMenu();
  }

  return (
    <Touchable
      onPress={openChat}
      onLongPress={handleLongPress}
      accessibilityActions={[{ name: 'longpress', label: t('safety.chatMenu') }]}
      onAccessibilityAction={handleLongPress}
      style={styles.row}
    >
      <ConversationAvatar membership={membership} size={CHAT_AVATAR_SIZE} />
      <View style={styles.details}>
        <ChatTitleLine
          membership={membership}
          displayedAt={lastMessage?.displayedAt}
          hasUnread={unreadCount > 0}
          searchTerms={searchTerms}
        />
        <View style={styles.line}>
          <ChatSnippet conversation={conversation} />
          <ChatIndicators conversation={conversation} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  details: { flex: 1, gap: 2 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 22 },
});
