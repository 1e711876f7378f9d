import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PROVIDER_TILE_SIZE } from '@/components/directory/ProviderRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { NoProvidersView } from './NoProvidersView';
import { ProviderList } from './ProviderList';

export function DirectoryResults(): ReactNode {
  const { t } = useTranslation();
  const { directory, location } = useSession();
  const locationStatus = useValue(location.state$.status);
  const hasProviders = useValue(() => directory.results$.providers.length > 0);
  const status = useValue(directory.results$.status);
  const errorCode = useValue(directory.results$.errorCode);
  const openSettings = useAction(() => Linking.openSettings()).run;
  const retryLocation = {
    label: t('common.tryAgain'),
    onPress: () => void location.refreshPosition(),
  };

  if (locationStatus === 'denied') {
    return (
      <EmptyView
        icon="map-marker-off-outline"
        title={t('directory.locationDeniedTitle')}
        message={t('directory.locationDeniedMessage')}
        primaryAction={{ label: t('common.openSettings'), onPress: openSettings }}
        secondaryAction={retryLocation}
      />
    );
  }
  if (locationStatus === 'unavailable') {
    return (
      <EmptyView
        icon="crosshairs-question"
        title={t('directory.locationUnavailableTitle')}
        message={t('directory.locationUnavailableMessage')}
        primaryAction={retryLocation}
      />
    );
  }
  if (hasProviders) return <ProviderList />;
  if (errorCode !== null) {
    return (
      <ErrorView
        title={t('directory.loadFailedTitle')}
        errorCode={errorCode}
        onRetry={() => void directory.reloadResults()}
      />
    );
  }
  if (status === 'loading') {
    return <ListSkeleton rowCount={6} avatarSize={PROVIDER_TILE_SIZE} avatarRadius={RADII.card} />;
  }
  return <NoProvidersView />;
}
