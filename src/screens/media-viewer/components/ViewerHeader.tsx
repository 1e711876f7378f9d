import type { Membership } from '@domain/conversation';
import { toDate } from '@domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { useAction } from '@/screens/shared/useAction';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';
import { useApplication } from '@/state/application/application.context';
import type { DownloadState } from '@/state/media/downloads.store';
import type { GalleryMessage } from '@/state/media/gallery.store';

interface ViewerHeaderProps {
  membership: Membership;
  message: GalleryMessage;
  state: DownloadState;
}

export function ViewerHeader({ membership, message, state }: ViewerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { fileViewer } = useApplication().device;
  const { formatRelativeDay, formatTime } = useDateFormatter();
  const peerName = useConversationTitle(membership);
  const date = toDate(message.displayedAt);
  const { mime, fileName } = message.content.attachment;

  const shareAction = useAction(async () => {
    if (state.status === 'local') await fileViewer.shareFile({ uri: state.uri, mime, fileName });
  });

  return (
    <>
      <View style={styles.text}>
        <AppText
          role="heading"
          weight="semibold"
          color="onImage"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {message.senderId === membership.userId ? t('attachments.you') : peerName}
        </AppText>
        <AppText
          variant="caption"
          color="onImage"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {formatRelativeDay(date)} · {formatTime(date)}
        </AppText>
      </View>
      <IconButton
        icon="share-variant-outline"
        label={t('attachments.share')}
        variant="onImage"
        isDisabled={state.status !== 'local'}
        onPress={shareAction.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
