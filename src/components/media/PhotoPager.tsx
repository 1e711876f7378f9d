import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ModalLayer } from '../overlays/ModalLayer';
import { AppText } from '../ui/AppText';
import { MediaPager } from './MediaPager';
import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photoPaths: string[];
  initialIndex: number;
  title?: string;
  onClose: () => void;
}

/** Covers the current screen with zoomable photos while it is mounted. */
export function PhotoPager({
  photoPaths,
  initialIndex,
  title,
  onClose,
}: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  // A modal layer would also cover a screen that opens later, such as an incoming call.
  if (!isFocused) return null;
  return (
    <ModalLayer label={title ?? t('media.photo')} onRequestClose={onClose}>
      <MediaPager
        items={photoPaths}
        initialIndex={initialIndex}
        getKey={(objectPath) => objectPath}
        renderPage={(objectPath) => <PhotoPage objectPath={objectPath} label={t('media.photo')} />}
        onClose={onClose}
        header={
          <AppText weight="semibold" color="onImage" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        }
      />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingRight: 14 } });
