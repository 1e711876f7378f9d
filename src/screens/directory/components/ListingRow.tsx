import type { ProviderSummary } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ProviderRow } from '@/components/directory/ProviderRow';
import { useSession } from '@/state/session/session.context';

interface ListingRowProps {
  provider: ProviderSummary;
  style?: StyleProp<ViewStyle>;
}

/** A ProviderRow that measures from the directory's center and opens the profile. */
export function ListingRow({ provider, style }: ListingRowProps): ReactNode {
  const { categories, directory } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  const center = useValue(directory.getCenter);
  return (
    <ProviderRow
      provider={provider}
      category={category}
      center={center}
      onPress={() => router.navigate(`/provider/${provider.id}`)}
      style={style}
    />
  );
}
