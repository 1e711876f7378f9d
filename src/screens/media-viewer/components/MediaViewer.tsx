import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/components/layout/navigate-back';
import { MediaPager } from '@/components/media/MediaPager';
import { PhotoPage } from '@/components/media/PhotoPage';
import { AppText } from '@/components/ui/AppText';
import { useAttachmentFile } from '@/screens/shared/useAttachmentFile';
import { useCanPlayVideo } from '@/screens/shared/useCanPlayVideo';
import type { Gallery, GalleryMessage } from '@/state/media/gallery.store';
import { useSession } from '@/state/session/session.context';

import { DownloadOverlay } from './DownloadOverlay';
import { VideoControls } from './VideoControls';
import { VideoPage } from './VideoPage';
import { ViewerHeader } from './ViewerHeader';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export function MediaViewer({ gallery }: { gallery: Gallery }): ReactNode {
  const { t } = useTranslation();
  const { membership, messages, requestedMessage } = gallery;
  const [message, setMessage] = useState(requestedMessage);
  const { kind, body, attachment } = message.content;
  const file = useAttachmentFile(attachment);
  const { calls } = useSession();
  const hasCallBar = useValue(() => calls.getCall() !== null);
  const canPlayVideo = useCanPlayVideo();
  // A screen that a notification opens covers the viewer without unmounting it.
  const hasPlayer = useIsFocused() && kind === 'video' && canPlayVideo;
  const videoUri = hasPlayer && file.state.status === 'local' ? file.state.uri : null;
  // Only the current page has a player, so a swipe stops playback and releases the decoder.
  const player = useVideoPlayer(videoUri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });

  function renderPage({ id, content }: GalleryMessage): ReactElement {
    if (content.kind === 'image') {
      return <PhotoPage objectPath={content.attachment.objectPath} label={t('media.photo')} />;
    }
    const isPlayable = id === message.id && videoUri !== null;
    return <VideoPage attachment={content.attachment} player={isPlayable ? player : null} />;
  }

  const footer = (body !== '' || kind === 'video') && (
    <>
      {body !== '' && (
        <ScrollView style={styles.caption} contentContainerStyle={styles.text}>
          <AppText color="onImage">{body}</AppText>
        </ScrollView>
      )}
      {kind === 'video' && !canPlayVideo && (
        <AppText variant="secondary" color="onImage" isCentered style={styles.text}>
          {t('attachments.playbackDuringCall')}
        </AppText>
      )}
      {videoUri !== null && <VideoControls key={videoUri} player={player} />}
    </>
  );

  return (
    <MediaPager
      items={messages}
      initialIndex={messages.indexOf(requestedMessage)}
      getKey={({ id }) => id}
      renderPage={renderPage}
      onIndexChange={(index) => setMessage(messages[index] ?? requestedMessage)}
      onClose={navigateBack}
      header={<ViewerHeader membership={membership} message={message} state={file.state} />}
      overlay={<DownloadOverlay key={message.id} file={file} sizeBytes={attachment.sizeBytes} />}
      footer={footer}
      isUnderStatusBar={!hasCallBar}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 4, maxHeight: 142 },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
});
