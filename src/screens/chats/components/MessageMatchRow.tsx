import { createExcerpt, getSearchableText } from '@domain/message-search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HighlightedText } from '@/components/chat/HighlightedText';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN } from '@/constants/layout';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import type { MessageMatch } from '@/state/chat/search.store';
import { useSession } from '@/state/session/session.context';

import { CHAT_AVATAR_SIZE } from './ChatRow';
import { ChatTitleLine } from './ChatTitleLine';

interface MessageMatchRowProps {
  match: MessageMatch;
  searchTerms: string[];
}

export function MessageMatchRow({ match, searchTerms }: MessageMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { message, membership } = match;
  const senderPrefix = message.senderId === userId ? t('chatList.ownPrefix') : '';
  const segments = [
    { text: senderPrefix, isMatch: false },
    ...createExcerpt(getSearchableText(message.content), searchTerms),
  ];

  function openMessage(): void {
    Keyboard.dismiss();
    router.navigate(`/conversation/${message.conversationId}?messageId=${message.id}`);
  }

  return (
    <Touchable onPress={openMessage} style={styles.row}>
      <ConversationAvatar membership={membership} size={CHAT_AVATAR_SIZE} />
      <View style={styles.details}>
        <ChatTitleLine membership={membership} displayedAt={message.displayedAt} />
        <HighlightedText
          segments={segments}
          variant="secondary"
          color="foregroundMuted"
          numberOfLines={2}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  details: { flex: 1, gap: 2, justifyContent: 'center' },
});
