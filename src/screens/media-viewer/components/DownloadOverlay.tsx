import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TransferControl } from '@/components/media/TransferControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatFileSize } from '@/i18n/format-file-size';
import { useAction } from '@/screens/shared/useAction';
import type { AttachmentFile } from '@/screens/shared/useAttachmentFile';

/** A taller error would push the button under the caption bar. */
const MAX_ERROR_TEXT_SCALE = 1.2;

interface DownloadOverlayProps {
  file: AttachmentFile;
  sizeBytes: number;
}

/** The state of a file that is not on the device. Renders nothing for one that is. */
export function DownloadOverlay({ file, sizeBytes }: DownloadOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { state, transfer, loadFile } = file;
  const loadAction = useAction(loadFile, 'inline');
  const { errorMessage } = loadAction;

  if (transfer) return <TransferControl transfer={transfer} variant="onImage" />;
  if (state.status === 'remote') {
    const label = `${t('attachments.download')} · ${formatFileSize(t, sizeBytes)}`;
    return (
      <View style={errorMessage !== null && styles.notice}>
        {errorMessage !== null && <DownloadError message={errorMessage} />}
        <Button icon="arrow-down" label={label} onPress={loadAction.run} />
      </View>
    );
  }
  if (state.status !== 'missing') return null;
  return (
    <View pointerEvents="none" style={styles.notice}>
      <Icon name="image-off-outline" size={56} color="onImage" />
      <AppText weight="medium" color="onImage" isCentered>
        {t('attachments.unavailable')}
      </AppText>
    </View>
  );
}

function DownloadError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" color="onImage" isCentered maxFontSizeMultiplier={MAX_ERROR_TEXT_SCALE}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    alignItems: 'center',
    backgroundColor: theme.colors.viewerBackground,
    borderRadius: RADII.card,
    gap: 16,
    padding: SCREEN_MARGIN,
  },
}));
