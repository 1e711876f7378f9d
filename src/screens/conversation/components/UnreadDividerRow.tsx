import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';

export function UnreadDividerRow({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <AppText variant="caption" weight="semibold" color="accent">
        {t('chat.unreadMessages', { count: unreadCount })}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  separator: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingBottom: 12,
    paddingTop: 6,
  },
  line: { backgroundColor: theme.colors.border, flex: 1, height: 1 },
}));
