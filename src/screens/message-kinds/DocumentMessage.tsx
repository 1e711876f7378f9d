import type { AttachmentContent } from '@domain/attachment';
import { compact } from 'es-toolkit/array';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LinkedText } from '@/components/chat/LinkedText';
import { TextWithFooter } from '@/components/chat/TextWithFooter';
import { getFileIcon, getFileTypeLabel } from '@/components/media/file-type';
import { MediaBadge } from '@/components/media/MediaBadge';
import { TransferControl } from '@/components/media/TransferControl';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatFileSize } from '@/i18n/format-file-size';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

import { useAttachmentTransfer } from './attachments/useAttachmentTransfer';
import { useAttachmentWidth } from './attachments/useAttachmentWidth';
import type { MessageBodyProps, MessageKind } from './message-kind';

function DocumentBody({
  message,
  content: { body, attachment },
  footer,
}: MessageBodyProps<AttachmentContent>): ReactNode {
  const { t } = useTranslation();
  const { fileViewer } = useApplication().device;
  const navigation = useNavigation();
  const width = useAttachmentWidth();
  const { state, transfer, loadFile } = useAttachmentTransfer(message, attachment);
  const { fileName, mime, sizeBytes } = attachment;
  const isRemote = state.status === 'remote';

  const openAction = useAction(async () => {
    const uri = await loadFile();
    // A long download must not interrupt a user who has left the conversation.
    if (uri !== null && navigation.isFocused()) await fileViewer.openFile({ uri, mime, fileName });
  });

  function getIcon(): IconName {
    if (state.status === 'missing') return 'file-remove-outline';
    return isRemote ? 'arrow-down' : getFileIcon(fileName);
  }

  function describeFile(): string {
    if (state.status === 'missing') return t('attachments.unavailable');
    const total = formatFileSize(t, sizeBytes);
    if (transfer === null) return compact([getFileTypeLabel(fileName), total]).join(' · ');
    const transferred = formatFileSize(t, transfer.transferredBytes);
    return t('attachments.transferProgress', { transferred, total });
  }

  const description = (
    <View style={styles.description}>
      <AppText weight="semibold" numberOfLines={2}>
        {fileName}
      </AppText>
      <View style={styles.details}>
        <AppText variant="caption" color="foregroundMuted">
          {describeFile()}
        </AppText>
        {body === '' && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );

  return (
    <View style={styles.body(width)}>
      {transfer ? (
        <View style={styles.file}>
          <TransferControl transfer={transfer} variant="onBubble" />
          {description}
        </View>
      ) : (
        <Touchable
          accessibilityHint={t(isRemote ? 'attachments.download' : 'attachments.openDocument')}
          onPress={() => openAction.run()}
          style={styles.file}
        >
          <MediaBadge icon={getIcon()} variant="onBubble" />
          {description}
        </Touchable>
      )}
      {body !== '' && (
        <View style={styles.caption}>
          <TextWithFooter footer={footer}>
            <LinkedText text={body} />
          </TextWithFooter>
        </View>
      )}
    </View>
  );
}

export const documentMessageKind: MessageKind<AttachmentContent> = {
  Body: DocumentBody,
  summarizeContent: ({ attachment }) => ({
    icon: 'file-document-outline',
    text: attachment.fileName,
  }),
};

const styles = StyleSheet.create({
  body: (width: number) => ({ width }),
  file: { alignItems: 'center', flexDirection: 'row', gap: 10, padding: 10, paddingRight: 14 },
  description: { flex: 1, gap: 2 },
  details: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  footer: { marginLeft: 'auto' },
  caption: { marginTop: -8 },
});
