import { deriveMessageStatus, type Message } from '@domain/message';
import { toDate } from '@domain/time';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageStatusIcon } from '@/components/chat/MessageStatusIcon';
import { AppText } from '@/components/ui/AppText';
import { resolveMessageKind } from '@/screens/message-kinds/resolve-message-kind';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';

import { useThread } from '../thread.context';

export function BubbleFooter({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { getConversation } = useThread();
  const hasStatus = isOwn && !resolveMessageKind(message.content).isStatusHidden;
  const status = useValue(() => {
    if (message.localChange?.status === 'pending') return 'sending';
    const membership = hasStatus ? getConversation()?.membership : undefined;
    return membership && deriveMessageStatus(message, membership);
  });
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="foregroundMuted">
        {message.content.editCount !== undefined && `${t('messageActions.edited')} `}
        {formatTime(toDate(message.displayedAt))}
      </AppText>
      {status && <MessageStatusIcon status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', flexDirection: 'row', gap: 3 },
});
