import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { Spinner } from '@/components/ui/Spinner';

import { useThread } from '../thread.context';

export function OlderPageIndicator(): ReactNode {
  const { t } = useTranslation();
  const { state$, loadOlderPage } = useThread();
  const hasOlderMessages = useValue(state$.hasOlderMessages);
  const status = useValue(state$.olderPageStatus);

  if (!hasOlderMessages) return null;
  return (
    <View style={styles.container}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <Chip
          icon={status === 'error' ? 'refresh' : 'history'}
          label={t('chat.loadEarlier')}
          onPress={() => void loadOlderPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', minHeight: 60 },
});
