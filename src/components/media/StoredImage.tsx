import type { MediaVariant } from '@domain/media';
import { useValue } from '@legendapp/state/react';
import { Image } from 'expo-image';
import { type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/layout';

import { ImageLoaderContext } from './image-loader.context';

interface StoredImageProps {
  objectPath: string;
  /** "original" shows the thumbnail until the full image is on the device. */
  variant?: MediaVariant;
  contentFit?: 'cover' | 'contain';
  /** Omit this for a decorative image. */
  label?: string;
  /** Decodes every pixel instead of only those that the layout needs. */
  isZoomable?: boolean;
  onLoad?: (size: { width: number; height: number }) => void;
}

function useImageUri(objectPath: string, variant: MediaVariant): string | null {
  const loader = use(ImageLoaderContext);
  if (loader === null) throw new Error('StoredImage requires an ImageLoaderContext provider');
  useEffect(() => loader.requestImage({ objectPath, variant }), [loader, objectPath, variant]);
  return useValue(() => loader.getUri({ objectPath, variant }));
}

/** Fills its parent with an uploaded image. The parent's own content is the placeholder. */
export function StoredImage({
  objectPath,
  variant = 'thumbnail',
  contentFit = 'cover',
  label,
  isZoomable = false,
  onLoad,
}: StoredImageProps): ReactNode {
  const thumbnailUri = useImageUri(objectPath, 'thumbnail');
  const uri = useImageUri(objectPath, variant) ?? thumbnailUri;
  const [wasLocalOnMount] = useState(uri !== null);

  if (uri === null) return null;
  return (
    <Image
      source={{ uri }}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      allowDownscaling={!isZoomable}
      // The file is already on disk, where sign-out deletes it. A second disk cache would keep it.
      cachePolicy="memory"
      contentFit={contentFit}
      recyclingKey={objectPath}
      transition={wasLocalOnMount ? null : TRANSITION_DURATION_MS}
      onLoad={({ source }) => onLoad?.(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}
