import type { ProviderListing } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { CategoryGradient, getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { Icon } from '@/components/ui/Icon';
import { useSession } from '@/state/session/session.context';

/** The height below the status bar. */
export const COVER_HEIGHT = 200;

export function ProviderCover({ provider }: { provider: ProviderListing }): ReactNode {
  const { categories } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  return (
    <View style={styles.cover(useSafeAreaInsets().top)}>
      <CategoryGradient category={category} />
      <View style={styles.watermark}>
        <Icon name={getCategoryIcon(category)} size={180} color="onImage" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: (topInset: number) => ({ height: topInset + COVER_HEIGHT, overflow: 'hidden' }),
  watermark: { bottom: 8, opacity: 0.2, position: 'absolute', right: 40 },
});
