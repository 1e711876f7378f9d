import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FILL_STYLE, RADII } from '@/constants/layout';

import { ProgressRing } from './ProgressRing';

export interface UploadingPhotoProps {
  uri: string;
  /** From 0 to 1. */
  progress: number;
}

/** Fills its parent with a dimmed local photo and the progress of its upload. */
export function UploadingPhoto({ uri, progress }: UploadingPhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.layer}>
      <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={FILL_STYLE} />
      <View style={[styles.layer, styles.scrim]}>
        <View style={styles.ringBackground}>
          <ProgressRing progress={progress} label={t('media.uploading')} size={36} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  scrim: { alignItems: 'center', backgroundColor: theme.colors.scrim, justifyContent: 'center' },
  ringBackground: { backgroundColor: theme.colors.viewerBar, borderRadius: RADII.pill, padding: 4 },
}));
