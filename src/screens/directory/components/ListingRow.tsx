import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProviderRow, type ProviderRowProps } from '@/components/directory/ProviderRow';
import { useSession } from '@/state/session/session.context';

type ListingRowProps = Pick<ProviderRowProps, 'provider' | 'isCompact' | 'style'>;

/** A ProviderRow that measures from the directory's center and opens the profile. */
export function ListingRow({ provider, ...rowProps }: ListingRowProps): ReactNode {
  const { categories, directory } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  const center = useValue(directory.getCenter);
  return (
    <ProviderRow
      {...rowProps}
      provider={provider}
      category={category}
      center={center}
      onPress={() => router.navigate(`/provider/${provider.id}`)}
    />
  );
}
