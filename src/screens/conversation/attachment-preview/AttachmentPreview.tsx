import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { FadeInView } from '@/components/overlays/FadeInView';
import { ModalLayer } from '@/components/overlays/ModalLayer';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import type { Action } from '@/screens/shared/useAction';

import { ComposerField } from '../components/ComposerField';
import { ComposerLayout } from '../components/ComposerLayout';
import { useAttachmentPreviewFlows } from './attachment-preview.flows';
import { PickedFileStrip } from './PickedFileStrip';
import { PickedFileView } from './PickedFileView';

interface AttachmentPreviewProps {
  pickedFiles: PickedFile[];
  onClose: () => void;
}

/** Covers the conversation with the picked files, each with its own caption. */
export function AttachmentPreview({ pickedFiles, onClose }: AttachmentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const flows = useAttachmentPreviewFlows(pickedFiles, onClose);
  const { files, currentFile, excessLength, sendAction, requestClose } = flows;

  // A modal layer would also cover a screen that opens later, such as an incoming call.
  if (currentFile === undefined || !isFocused) return null;
  return (
    <ModalLayer label={t('attachments.preview')} onRequestClose={requestClose}>
      <FadeInView>
        <Screen>
          <View accessibilityViewIsModal onAccessibilityEscape={requestClose} style={styles.dialog}>
            <View style={styles.header}>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                {t('attachments.previewTitle', { count: files.length })}
              </AppText>
              {files.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('attachments.removeFile')}
                  isDisabled={sendAction.isRunning}
                  onPress={flows.removeCurrentFile}
                />
              )}
            </View>
            <PickedFileView key={currentFile.uri} file={currentFile} />
            {files.length > 1 && (
              <PickedFileStrip
                files={files}
                currentFile={currentFile}
                onSelect={flows.selectFile}
              />
            )}
            <ComposerLayout
              banner={
                <>
                  {files.some(({ kind }) => kind === 'video') && (
                    <AppText variant="caption" color="foregroundMuted" isCentered>
                      {t('attachments.videoLocationNotice')}
                    </AppText>
                  )}
                  {sendAction.errorMessage !== null && (
                    <FieldError message={sendAction.errorMessage} />
                  )}
                </>
              }
              excessLength={excessLength}
              trailingButton={<SendControl action={sendAction} isDisabled={excessLength > 0} />}
            >
              <ComposerField
                label={t('attachments.caption')}
                value={flows.caption}
                isReadOnly={sendAction.isRunning}
                onChangeText={flows.changeCaption}
              />
            </ComposerLayout>
          </View>
        </Screen>
      </FadeInView>
    </ModalLayer>
  );
}

function SendControl({ action, isDisabled }: { action: Action; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  if (action.isRunning) {
    return (
      <View style={styles.spinner}>
        <Spinner />
      </View>
    );
  }
  return (
    <IconButton
      icon="arrow-up"
      label={t('chat.send')}
      variant="brand"
      isDisabled={isDisabled}
      onPress={action.run}
    />
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  spinner: { height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
