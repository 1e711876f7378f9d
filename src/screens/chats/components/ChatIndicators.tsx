import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import type { Conversation } from '@/lib/chat/conversation.repository';

/** The muted and pinned icons and the unread count of a Chats row. */
export function ChatIndicators({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { membership, unreadCount } = conversation;
  return (
    <View style={styles.indicators}>
      {membership.isMuted && <LabelledIcon name="bell-off" label={t('chatList.muted')} />}
      {membership.pinnedAt > 0 && <LabelledIcon name="pin" label={t('chatList.pinned')} />}
      {unreadCount > 0 && (
        <CountBadge
          count={unreadCount}
          label={t('chat.unreadMessages', { count: unreadCount })}
          tone={membership.isMuted ? 'neutral' : 'brand'}
          maxTextScale={MAX_COMPACT_TEXT_SCALE}
        />
      )}
    </View>
  );
}

function LabelledIcon({ name, label }: { name: IconName; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={name} size={18} color="foregroundMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  indicators: { alignItems: 'center', flexDirection: 'row', gap: 4, marginLeft: 'auto' },
});
