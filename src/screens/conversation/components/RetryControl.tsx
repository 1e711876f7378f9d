import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useAction } from '@/screens/shared/useAction';

import { useThread } from '../thread.context';

export function RetryControl({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const retryAction = useAction(useThread().retryMessage);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="error">
        {t('chat.notSent')}
      </AppText>
      <Chip
        icon="refresh"
        label={t('common.retry')}
        isDestructive
        onPress={() => retryAction.run(messageId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'flex-end',
    paddingTop: 2,
  },
});
