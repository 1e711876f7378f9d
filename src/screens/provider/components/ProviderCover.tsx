import type { Category } from '@domain/category';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { CategoryGradient, getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { navigateBack } from '@/components/layout/navigate-back';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

export function ProviderCover({ category }: { category: Category | undefined }): ReactNode {
  return (
    <View style={styles.cover(useSafeAreaInsets().top)}>
      <CategoryGradient category={category} />
      <View style={styles.watermark}>
        <Icon name={getCategoryIcon(category)} size={180} color="onImage" />
      </View>
    </View>
  );
}

export function ProviderToolbar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar(useSafeAreaInsets().top)}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        variant="overlay"
        onPress={navigateBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: (topInset: number) => ({ height: topInset + 190, overflow: 'hidden' }),
  watermark: { bottom: 8, opacity: 0.2, position: 'absolute', right: 40 },
  toolbar: (topInset: number) => ({ left: 16, position: 'absolute', top: topInset + 8 }),
});
