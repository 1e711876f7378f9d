import { type Category, getCategoryName } from '@domain/category';
import type { ProviderSummary } from '@domain/directory';
import type { Coordinates } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { ClusterBadge } from '@/components/map/ClusterBadge';
import { MapPin } from '@/components/map/MapPin';
import { playHaptic } from '@/components/ui/haptics';
import { useLanguage } from '@/i18n/useLanguage';
import type { MapMarker } from '@/platform/map/map';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { canSeparateItems, type Cluster, createClusters } from './clusters';

const Z_INDEXES = { cluster: 1, pin: 2, selectedPin: 3 };

interface ProviderMarkers {
  markers: MapMarker[];
  selectedProvider: ProviderSummary | undefined;
  selectProvider: (providerId: string | null) => void;
}

/** The pins and clusters of the loaded results. The selected provider is never in a cluster. */
export function useProviderMarkers(
  zoom: number,
  fitPositions: (positions: Coordinates[]) => void,
): ProviderMarkers {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useApplication();
  const { categories, directory } = useSession();
  const providers = useValue(directory.getProviders);
  const catalog = useValue(categories.getCategories);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedProvider = providers.find(({ id }) => id === selectedId);

  function findCategory(categoryId: string): Category | undefined {
    return catalog.find(({ id }) => id === categoryId);
  }

  function selectProvider(providerId: string | null): void {
    Keyboard.dismiss();
    if (providerId !== null) playHaptic('selection');
    setSelectedId(providerId);
  }

  const openCluster = useAction(async (members: ProviderSummary[]) => {
    if (canSeparateItems(members)) return fitPositions(members);
    const choices = members.map(({ id, name, categoryId }) => {
      const category = findCategory(categoryId);
      const description = category && getCategoryName(category, language);
      return { value: id, label: name, description, icon: getCategoryIcon(category) };
    });
    const title = t('places.providerCount', { count: members.length });
    selectProvider(await dialogs.showChoiceSheet({ title, choices }));
  }).run;

  function createPinMarker(provider: ProviderSummary): MapMarker {
    const isSelected = provider.id === selectedId;
    const size = isSelected ? 'large' : 'regular';
    return {
      id: `pin:${provider.id}:${provider.categoryId}:${size}`,
      position: provider,
      label: provider.name,
      anchor: 'bottom',
      zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
      content: <MapPin category={findCategory(provider.categoryId)} size={size} />,
      onPress: () => selectProvider(provider.id),
    };
  }

  function createMarker({ position, items }: Cluster<ProviderSummary>): MapMarker {
    const [firstItem] = items;
    if (firstItem && items.length === 1) return createPinMarker(firstItem);
    return {
      id: `cluster:${firstItem?.id}:${items.length}`,
      position,
      label: t('places.providerCount', { count: items.length }),
      // A badge has the same anchor as a pin, so that the two do not overlap.
      anchor: 'bottom',
      zIndex: Z_INDEXES.cluster,
      content: <ClusterBadge count={items.length} />,
      onPress: () => openCluster(items),
    };
  }

  const unselectedProviders = providers.filter(({ id }) => id !== selectedId);
  const markers = createClusters(unselectedProviders, zoom).map(createMarker);
  return {
    markers: selectedProvider ? [...markers, createPinMarker(selectedProvider)] : markers,
    selectedProvider,
    selectProvider,
  };
}
