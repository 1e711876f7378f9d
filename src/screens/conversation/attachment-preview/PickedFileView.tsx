import { toDisplayFileName } from '@domain/file-name';
import { compact } from 'es-toolkit/array';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getFileIcon, getFileTypeLabel } from '@/components/media/file-type';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createBrandCorners, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { formatFileSize } from '@/i18n/format-file-size';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useCanPlayVideo } from '@/screens/shared/useCanPlayVideo';

const MEDIA_STYLE = { height: '100%', width: '100%' } as const;
const ICON_TILE_SIZE = 104;

function PickedVideo({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const canPlayVideo = useCanPlayVideo();
  const player = useVideoPlayer(canPlayVideo ? uri : null);

  if (!canPlayVideo) {
    return (
      <AppText color="foregroundMuted" isCentered>
        {t('attachments.playbackDuringCall')}
      </AppText>
    );
  }
  return (
    <View style={styles.video}>
      <VideoView
        player={player}
        nativeControls
        fullscreenOptions={{ enable: false }}
        surfaceType="textureView"
        style={MEDIA_STYLE}
      />
    </View>
  );
}

function PickedDocument({ file: { fileName, sizeBytes } }: { file: PickedFile }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.document}>
      <View style={styles.iconTile}>
        <Icon name={getFileIcon(fileName)} size={52} color="accent" />
      </View>
      <AppText variant="heading" numberOfLines={3} isCentered>
        {toDisplayFileName(fileName)}
      </AppText>
      <AppText color="foregroundMuted" isCentered>
        {compact([getFileTypeLabel(fileName), formatFileSize(t, sizeBytes)]).join(' · ')}
      </AppText>
    </View>
  );
}

export function PickedFileView({ file }: { file: PickedFile }): ReactNode {
  const { t } = useTranslation();
  const { kind, uri } = file;
  return (
    <View style={styles.frame}>
      {kind === 'image' && (
        <Image
          source={{ uri }}
          accessibilityLabel={t('media.photo')}
          cachePolicy="none"
          contentFit="contain"
          style={MEDIA_STYLE}
        />
      )}
      {kind === 'video' && <PickedVideo uri={uri} />}
      {kind === 'document' && <PickedDocument file={file} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    flex: 1,
    justifyContent: 'center',
    marginBottom: 4,
    marginHorizontal: 12,
    overflow: 'hidden',
  },
  video: { backgroundColor: theme.colors.viewerBackground, flex: 1 },
  document: { gap: 4, padding: SCREEN_MARGIN },
  iconTile: {
    ...createBrandCorners(ICON_TILE_SIZE * 0.75),
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: theme.colors.accentContainer,
    height: ICON_TILE_SIZE,
    justifyContent: 'center',
    marginBottom: 12,
    width: ICON_TILE_SIZE,
  },
}));
