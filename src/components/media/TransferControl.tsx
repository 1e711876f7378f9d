import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '../ui/Touchable';
import {
  MEDIA_BADGE_COLORS,
  MEDIA_BADGE_SIZE,
  MediaBadge,
  type MediaBadgeVariant,
} from './MediaBadge';
import { ProgressRing } from './ProgressRing';

export interface Transfer {
  direction: 'upload' | 'download';
  transferredBytes: number;
  sizeBytes: number;
  onCancel: () => void;
}

interface TransferControlProps {
  transfer: Transfer;
  variant: MediaBadgeVariant;
}

/** A cancel button inside the progress of a transfer. */
export function TransferControl({ transfer, variant }: TransferControlProps): ReactNode {
  const { t } = useTranslation();
  const { direction, transferredBytes, sizeBytes, onCancel } = transfer;
  const isUpload = direction === 'upload';
  return (
    <View>
      <Touchable
        aria-label={t(isUpload ? 'attachments.cancelUpload' : 'attachments.cancelDownload')}
        onPress={() => onCancel()}
      >
        <MediaBadge icon="close" variant={variant} />
      </Touchable>
      <View style={styles.ring}>
        <ProgressRing
          progress={transferredBytes / sizeBytes}
          label={t(isUpload ? 'media.uploading' : 'attachments.downloading')}
          size={MEDIA_BADGE_SIZE}
          color={MEDIA_BADGE_COLORS[variant].content}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { pointerEvents: 'none', position: 'absolute' } });
