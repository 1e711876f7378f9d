import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';

import { useAttachmentPickerFlows } from '../attachment-picker.flows';
import { AttachmentPreview } from '../attachment-preview/AttachmentPreview';
import { useComposerFlows } from '../composer.flows';
import { ComposerField } from './ComposerField';

export function Composer(): ReactNode {
  const { t } = useTranslation();
  const { text, excessLength, changeText, sendText } = useComposerFlows();
  const { pickedFiles, openAttachMenu, takePhoto, clearPickedFiles } = useAttachmentPickerFlows();
  return (
    <View style={styles.composer}>
      {excessLength > 0 && (
        <FieldError
          message={t('chat.messageTooLong', { limit: MAX_MESSAGE_LENGTH, excessLength })}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="plus"
          label={t('attachments.attach')}
          variant="filled"
          onPress={openAttachMenu}
          style={styles.button}
        />
        <ComposerField
          label={t('chat.messageLabel')}
          value={text}
          onChangeText={changeText}
          accessory={
            text === '' && (
              <IconButton
                icon="camera-outline"
                label={t('attachments.camera')}
                onPress={takePhoto}
              />
            )
          }
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          variant="brand"
          isDisabled={text.trim() === '' || excessLength > 0}
          onPress={sendText}
          style={styles.button}
        />
      </View>
      {pickedFiles.length > 0 && (
        <AttachmentPreview pickedFiles={pickedFiles} onClose={clearPickedFiles} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  controls: { alignItems: 'flex-end', flexDirection: 'row', gap: 8 },
  button: { marginBottom: 2 },
});
