import type { AttachmentContent } from '@domain/attachment';
import { clamp } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LinkedText } from '@/components/chat/LinkedText';
import { TextWithFooter } from '@/components/chat/TextWithFooter';
import { MediaBadge } from '@/components/media/MediaBadge';
import { StoredImage } from '@/components/media/StoredImage';
import { TransferControl } from '@/components/media/TransferControl';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';

import type { MessageBodyProps } from '../message-kind';
import { useAttachmentTransfer } from './useAttachmentTransfer';
import { useAttachmentWidth } from './useAttachmentWidth';
import { VideoLabel } from './VideoLabel';

const FRAME_MARGIN = 4;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
const DEFAULT_ASPECT_RATIO = 4 / 3;

/** A photo or a video. Its size comes from the message, so the thread does not move as it loads. */
export function MediaBody({
  message,
  content: { kind, body, attachment },
  isOwn,
  footer,
}: MessageBodyProps<AttachmentContent>): ReactNode {
  const { t } = useTranslation();
  const bodyWidth = useAttachmentWidth();
  const { state, transfer, loadFile } = useAttachmentTransfer(message, attachment);
  const loadAction = useAction(loadFile);
  const { objectPath, width, height } = attachment;
  const isVideo = kind === 'video';
  const isMissing = state.status === 'missing';
  const aspectRatio =
    width && height
      ? clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
      : DEFAULT_ASPECT_RATIO;
  const frameHeight = Math.round((bodyWidth - 2 * FRAME_MARGIN) / aspectRatio);

  function openViewer(): void {
    loadAction.run();
    router.navigate({ pathname: '/media/[messageId]', params: { messageId: message.id } });
  }

  function renderBadge(): ReactNode {
    if (transfer) return null;
    if (state.status === 'remote') return <MediaBadge icon="arrow-down" variant="onImage" />;
    return isVideo && state.status === 'local' && <MediaBadge icon="play" variant="onImage" />;
  }

  return (
    <View style={styles.body(bodyWidth)}>
      <View style={[styles.frame(frameHeight), body !== '' && styles.captionedFrame]}>
        <Icon
          name={isMissing ? 'image-off-outline' : 'image-outline'}
          size={32}
          color="foregroundMuted"
        />
        {isMissing ? (
          <AppText variant="secondary" color="foregroundMuted" isCentered>
            {t('attachments.unavailable')}
          </AppText>
        ) : (
          <Touchable
            aria-label={t(isVideo ? 'attachments.playVideo' : 'attachments.openPhoto')}
            onPress={openViewer}
            style={styles.preview}
          >
            <StoredImage objectPath={objectPath} variant={isVideo ? 'thumbnail' : 'original'} />
            {isVideo && <VideoLabel attachment={attachment} isLocal={state.status === 'local'} />}
            {renderBadge()}
          </Touchable>
        )}
        {/* A photo downloads by itself, with nothing to cancel. */}
        {transfer && (isVideo || transfer.direction === 'upload') && (
          <View style={styles.control}>
            <TransferControl transfer={transfer} variant="onImage" />
          </View>
        )}
        {body === '' && <View style={styles.footer(isOwn)}>{footer}</View>}
      </View>
      {body !== '' && (
        <TextWithFooter footer={footer}>
          <LinkedText text={body} />
        </TextWithFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: (width: number) => ({ width }),
  frame: (height: number) => ({
    alignItems: 'center',
    backgroundColor: theme.colors.border,
    borderRadius: RADII.card - FRAME_MARGIN,
    gap: 4,
    height,
    justifyContent: 'center',
    margin: FRAME_MARGIN,
    overflow: 'hidden',
  }),
  captionedFrame: { marginBottom: 0 },
  preview: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  control: { position: 'absolute' },
  footer: (isOwn: boolean) => ({
    backgroundColor: isOwn ? theme.colors.accentContainer : theme.colors.surface,
    borderRadius: RADII.pill,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    pointerEvents: 'none',
    position: 'absolute',
    right: 6,
  }),
}));
