import { SEARCH_RADII_KM } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { useSession } from '@/state/session/session.context';

export function NoProvidersView(): ReactNode {
  const { t } = useTranslation();
  const { filters$ } = useSession().directory;
  const hasCategory = useValue(() => filters$.categoryId.get() !== null);
  const widerRadiusKm = useValue(() => SEARCH_RADII_KM.find((km) => km > filters$.radiusKm.get()));

  const widenAction = widerRadiusKm && {
    label: t('directory.widenRadius', { radiusKm: widerRadiusKm }),
    onPress: () => filters$.radiusKm.set(widerRadiusKm),
  };
  const clearAction = {
    label: t('directory.clearFilters'),
    onPress: () => filters$.categoryId.set(null),
  };
  return (
    <EmptyView
      icon="map-search-outline"
      title={t('directory.emptyTitle')}
      primaryAction={widenAction}
      secondaryAction={hasCategory ? clearAction : undefined}
    />
  );
}
