import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useArrangementMenuItems } from '@/screens/shared/useArrangementMenuItems';
import { useMenu } from '@/screens/shared/useMenu';

import { useAttachmentPickerFlows } from '../attachment-picker.flows';
import { AttachmentPreview } from '../attachment-preview/AttachmentPreview';
import { useComposerFlows } from '../composer.flows';
import { useThread } from '../thread.context';
import { ComposerField } from './ComposerField';
import { ComposerLayout } from './ComposerLayout';
import { QuickReplyButton } from './QuickReplyButton';
import { ReplyBanner } from './ReplyBanner';

export function TextComposer({ onRecord }: { onRecord: () => void }): ReactNode {
  const { t } = useTranslation();
  const replyToId = useValue(useThread().composer$.replyToId);
  const { text, excessLength, changeText, appendText, sendText, requestRecording } =
    useComposerFlows(onRecord);
  const { pickedFiles, attachmentItems, takePhoto, clearPickedFiles } = useAttachmentPickerFlows();
  const membership = useValue(useThread().getConversation)?.membership;
  const arrangementItems = useArrangementMenuItems(membership);
  const openAttachMenu = useMenu(t('attachments.attach'), [
    ...attachmentItems,
    ...arrangementItems,
  ]);
  return (
    <>
      <ComposerLayout
        banner={<ReplyBanner />}
        excessLength={excessLength}
        leadingButton={
          <IconButton
            icon="plus"
            label={t('attachments.attach')}
            variant="filled"
            onPress={openAttachMenu}
          />
        }
        trailingButton={
          text.trim() === '' ? (
            <IconButton
              icon="microphone"
              label={t('voice.record')}
              variant="brand"
              onPress={requestRecording}
            />
          ) : (
            <IconButton
              icon="arrow-up"
              label={t('chat.send')}
              variant="brand"
              isDisabled={excessLength > 0}
              onPress={sendText}
            />
          )
        }
      >
        <ComposerField
          label={t('chat.messageLabel')}
          focusKey={replyToId}
          value={text}
          onChangeText={changeText}
          accessory={
            <>
              <QuickReplyButton onSelect={appendText} />
              {text === '' && (
                <IconButton
                  icon="camera-outline"
                  label={t('attachments.camera')}
                  onPress={takePhoto}
                />
              )}
            </>
          }
        />
      </ComposerLayout>
      {pickedFiles.length > 0 && (
        <AttachmentPreview pickedFiles={pickedFiles} onClose={clearPickedFiles} />
      )}
    </>
  );
}
