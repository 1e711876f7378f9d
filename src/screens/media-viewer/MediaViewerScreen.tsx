import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Spinner } from '@/components/ui/Spinner';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { MediaViewer } from './components/MediaViewer';

export function MediaViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { messageId } = useLocalSearchParams<{ messageId: string }>();
  const { loadGallery, subscribeToDeletions } = useSession().gallery;
  const request = useRequest(loadGallery, messageId);

  useEffect(
    () =>
      request.status === 'ready' ? subscribeToDeletions(request.value, request.retry) : undefined,
    [request, subscribeToDeletions],
  );

  if (request.status === 'loading') return <LoadingView />;
  if (request.status === 'ready') return <MediaViewer gallery={request.value} />;
  return (
    <Screen>
      <StackHeader />
      <EmptyView
        icon="image-off-outline"
        title={t('attachments.unavailable')}
        message={t('attachments.notFoundMessage')}
        primaryAction={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}

function LoadingView(): ReactNode {
  return (
    <View style={styles.loadingView}>
      <Spinner color="onImage" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  loadingView: {
    backgroundColor: theme.colors.viewerBackground,
    flex: 1,
    justifyContent: 'center',
  },
}));
