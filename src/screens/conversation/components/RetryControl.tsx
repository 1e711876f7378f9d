import type { Message } from '@domain/message';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useAction } from '@/screens/shared/useAction';

import { useThread } from '../thread.context';

export function RetryControl({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { getConversation, retryMessage, discardMessage } = useThread();
  const isPeerDeleted = useValue(() => getConversation()?.membership.peer.isDeleted);
  const retryAction = useAction(() => retryMessage(message.id));
  const discardAction = useAction(() => discardMessage(message));
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="error">
        {t('chat.notSent')}
      </AppText>
      {/* An unsent attachment keeps its file on the device. */}
      {(isPeerDeleted || 'attachment' in message.content) && (
        <Chip label={t('attachments.discard')} onPress={discardAction.run} />
      )}
      {!isPeerDeleted && (
        <Chip icon="refresh" label={t('common.retry')} isDestructive onPress={retryAction.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: 2,
  },
});
