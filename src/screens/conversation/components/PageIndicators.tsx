import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { Spinner } from '@/components/ui/Spinner';
import type { PageStatus } from '@/state/chat/thread-window.store';

import { useThread } from '../thread.context';

export function OlderPageIndicator(): ReactNode {
  const { t } = useTranslation();
  const { state$, loadOlderPage } = useThread();
  const hasOlderMessages = useValue(state$.hasOlderMessages);
  const status = useValue(state$.olderPageStatus);
  const [hadOlderMessages] = useState(hasOlderMessages);

  // The list does not compensate for a header that shrinks while it is visible.
  if (!hasOlderMessages) return hadOlderMessages && <View style={styles.container} />;
  return <PageIndicator label={t('chat.loadEarlier')} status={status} onLoad={loadOlderPage} />;
}

export function NewerPageIndicator(): ReactNode {
  const { t } = useTranslation();
  const { state$, loadNewerPage } = useThread();
  const hasNewerMessages = useValue(state$.hasNewerMessages);
  const status = useValue(state$.newerPageStatus);

  if (!hasNewerMessages) return null;
  return (
    <PageIndicator label={t('messageActions.loadLater')} status={status} onLoad={loadNewerPage} />
  );
}

interface PageIndicatorProps {
  label: string;
  status: PageStatus;
  onLoad: () => Promise<void>;
}

function PageIndicator({ label, status, onLoad }: PageIndicatorProps): ReactNode {
  const icon = status === 'error' ? 'refresh' : 'history';
  return (
    <View style={styles.container}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <Chip icon={icon} label={label} onPress={() => void onLoad()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', minHeight: 60 },
});
