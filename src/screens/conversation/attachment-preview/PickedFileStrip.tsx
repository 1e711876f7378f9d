import { toDisplayFileName } from '@domain/file-name';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getFileIcon } from '@/components/media/file-type';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { formatDuration } from '@/i18n/format-time';
import type { PickedFile } from '@/platform/file-picker/file-picker';

import { usePreviewImageUri } from './usePreviewImageUri';

const TILE_SIZE = 56;
const IMAGE_STYLE = { height: TILE_SIZE, width: TILE_SIZE };

interface PickedFileStripProps {
  files: PickedFile[];
  currentFile: PickedFile;
  onSelect: (file: PickedFile) => void;
}

function TileContent({ file }: { file: PickedFile }): ReactNode {
  const { kind, fileName, durationSec } = file;
  const uri = usePreviewImageUri(file);
  if (uri === null) {
    return (
      <Icon name={kind === 'video' ? 'video-outline' : getFileIcon(fileName)} color="accent" />
    );
  }
  return (
    <>
      <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={IMAGE_STYLE} />
      {durationSec !== null && (
        <AppText
          variant="caption"
          color="onImage"
          isCentered
          allowFontScaling={false}
          style={styles.duration}
        >
          {formatDuration(Math.round(durationSec))}
        </AppText>
      )}
    </>
  );
}

export function PickedFileStrip({ files, currentFile, onSelect }: PickedFileStripProps): ReactNode {
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {files.map((file) => (
          <Touchable
            key={file.uri}
            role="radio"
            aria-label={toDisplayFileName(file.fileName)}
            aria-checked={file === currentFile}
            onPress={() => onSelect(file)}
            style={styles.outline(file === currentFile)}
          >
            <View style={styles.tile}>
              <TileContent file={file} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { gap: 4, paddingHorizontal: 12, paddingTop: 8 },
  outline: (isSelected: boolean) => ({
    borderColor: isSelected ? theme.colors.accent : theme.colors.transparent,
    borderRadius: RADII.field + 4,
    borderWidth: 2,
    padding: 2,
  }),
  tile: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    height: TILE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: TILE_SIZE,
  },
  duration: {
    backgroundColor: theme.colors.viewerBar,
    bottom: 0,
    position: 'absolute',
    width: TILE_SIZE,
  },
}));
