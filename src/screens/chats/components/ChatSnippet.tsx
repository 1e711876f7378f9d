import { deriveMessageStatus } from '@domain/message';
import { collapseWhitespace } from '@domain/text';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageStatusIcon } from '@/components/chat/MessageStatusIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Conversation } from '@/lib/chat/conversation.repository';
import { resolveMessageKind } from '@/screens/message-kinds/resolve-message-kind';
import { useSession } from '@/state/session/session.context';

/** The second line of a Chats row: the draft if nothing is unread, or else the last message. */
export function ChatSnippet({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { userId, drafts, voiceDrafts } = useSession();
  const { membership, lastMessage, unreadCount } = conversation;
  const textDraft = useValue(() => drafts.getPublishedDraft(membership.conversationId));
  const hasVoiceDraft = useValue(
    () => voiceDrafts.getDraft(membership.conversationId) !== undefined,
  );
  const draft = hasVoiceDraft ? t('voice.message') : textDraft;

  if (draft !== '' && unreadCount === 0) {
    return (
      <AppText variant="secondary" color="foregroundMuted" numberOfLines={1} style={styles.text}>
        <AppText variant="secondary" weight="semibold" color="accent">
          {t('chat.draftPrefix')}
        </AppText>
        {collapseWhitespace(draft)}
      </AppText>
    );
  }
  if (lastMessage === null) return null;

  const isOwn = lastMessage.senderId === userId;
  const { summarizeContent, content, isStatusHidden } = resolveMessageKind(lastMessage.content);
  const { text, icon, iconColor } = summarizeContent(content, { t, isOwn });
  const color = unreadCount > 0 ? 'foreground' : 'foregroundMuted';
  return (
    <View style={styles.snippet}>
      {isOwn && !isStatusHidden && (
        <MessageStatusIcon status={deriveMessageStatus(lastMessage, membership)} />
      )}
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <AppText variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  snippet: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 4 },
  text: { flex: 1 },
});
