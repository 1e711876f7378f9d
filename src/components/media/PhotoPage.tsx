import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Icon } from '../ui/Icon';
import { StoredImage } from './StoredImage';

/** A page of MediaPager. It takes the photo's shape, so that panning stops at the photo's edges. */
export function PhotoPage({ objectPath, label }: { objectPath: string; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const { width, height } = fitContainer(aspectRatio ?? 1, useWindowDimensions());
  return (
    <View style={styles.page(width, height)}>
      {aspectRatio === null && <Icon name="image-outline" size={56} color="onImage" />}
      <StoredImage
        objectPath={objectPath}
        variant="original"
        contentFit="contain"
        label={label}
        isZoomable
        onLoad={(size) => setAspectRatio(size.width / size.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: (width: number, height: number) => ({
    alignItems: 'center',
    height,
    justifyContent: 'center',
    width,
  }),
});
