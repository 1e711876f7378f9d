import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TransferControl } from '@/components/media/TransferControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RADII } from '@/constants/layout';
import { formatFileSize } from '@/i18n/format-file-size';
import { useAction } from '@/screens/shared/useAction';
import type { AttachmentFile } from '@/screens/shared/useAttachmentFile';

interface DownloadOverlayProps {
  file: AttachmentFile;
  sizeBytes: number;
}

/** The state of a file that is not on the device. Renders nothing for one that is. */
export function DownloadOverlay({ file, sizeBytes }: DownloadOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { state, transfer, loadFile } = file;
  const loadAction = useAction(loadFile);

  if (transfer) return <TransferControl transfer={transfer} variant="onImage" />;
  if (state.status === 'remote') {
    const label = `${t('attachments.download')} · ${formatFileSize(t, sizeBytes)}`;
    return <Button icon="arrow-down" label={label} onPress={loadAction.run} />;
  }
  if (state.status !== 'missing') return null;
  return (
    <View style={styles.notice}>
      <AppText weight="medium" color="onImage">
        {t('attachments.unavailable')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    backgroundColor: theme.colors.viewerBackground,
    borderRadius: RADII.pill,
    paddingHorizontal: 20,
    paddingVertical: 16,
  },
}));
