import type { Attachment } from '@domain/attachment';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/layout';
import { formatFileSize } from '@/i18n/format-file-size';
import { formatDuration } from '@/i18n/format-time';

interface VideoLabelProps {
  attachment: Attachment;
  isLocal: boolean;
}

/** The duration of a video, with the size of its download until it is on the device. */
export function VideoLabel({ attachment, isLocal }: VideoLabelProps): ReactNode {
  const { t } = useTranslation();
  const { durationSec, sizeBytes } = attachment;
  const details = compact([
    durationSec !== null && formatDuration(Math.round(durationSec)),
    !isLocal && formatFileSize(t, sizeBytes),
  ]);
  return (
    <View style={styles.label}>
      <Icon name="video" size={14} color="onImage" />
      <AppText variant="caption" weight="medium" color="onImage">
        {details.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: {
    alignItems: 'center',
    backgroundColor: theme.colors.viewerBar,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: 4,
    left: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    position: 'absolute',
    top: 6,
  },
}));
