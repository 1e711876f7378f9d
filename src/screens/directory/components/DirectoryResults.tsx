import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderListSkeleton } from '@/components/directory/ProviderRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { useEmptyResultActions } from '../empty-results.flows';
import { ProviderList } from './ProviderList';

export function DirectoryResults(): ReactNode {
  const { t } = useTranslation();
  const { directory, location } = useSession();
  const isNearMe = useValue(directory.filters$.place) === null;
  const locationStatus = useValue(location.state$.status);
  const hasProviders = useValue(() => directory.getProviders().length > 0);
  const status = useValue(directory.results$.status);
  const errorCode = useValue(directory.results$.errorCode);
  const isTruncated = useValue(directory.results$.isTruncated);
  const { widenAction, clearAction } = useEmptyResultActions();
  const openSettings = useAction(() => Linking.openSettings()).run;
  const choosePlaceAction = {
    label: t('directory.choosePlace'),
    onPress: () => router.navigate('/choose-place'),
  };

  if (isNearMe && locationStatus === 'denied') {
    return (
      <EmptyView
        icon="map-marker-off-outline"
        title={t('directory.locationDeniedTitle')}
        message={t('directory.locationDeniedMessage')}
        primaryAction={choosePlaceAction}
        secondaryAction={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (isNearMe && locationStatus === 'unavailable') {
    return (
      <EmptyView
        icon="crosshairs-question"
        title={t('directory.locationUnavailableTitle')}
        message={t('directory.locationUnavailableMessage')}
        primaryAction={choosePlaceAction}
        secondaryAction={{
          label: t('common.tryAgain'),
          onPress: () => void location.refreshPosition(),
        }}
      />
    );
  }
  if (hasProviders) return <ProviderList />;
  if (errorCode !== null) {
    return (
      <ErrorView
        title={t('directory.loadFailedTitle')}
        errorCode={errorCode}
        onRetry={() => void directory.retryFailedPage()}
      />
    );
  }
  if (status === 'loading') {
    return <ProviderListSkeleton rowCount={6} />;
  }
  return (
    <EmptyView
      icon="map-search-outline"
      title={t(isTruncated ? 'directory.emptyTruncatedTitle' : 'directory.emptyTitle')}
      primaryAction={widenAction ?? choosePlaceAction}
      secondaryAction={clearAction}
    />
  );
}
