import type { Attachment } from '@domain/attachment';
import { type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';

interface VideoPageProps {
  attachment: Attachment;
  /** Null shows only the first frame. */
  player: VideoPlayer | null;
}

export function VideoPage({ attachment, player }: VideoPageProps): ReactNode {
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    player?.play();
  }, [player]);

  return (
    <View style={{ height, width }}>
      {player === null ? (
        <StoredImage objectPath={attachment.objectPath} contentFit="contain" />
      ) : (
        <VideoView
          player={player}
          contentFit="contain"
          nativeControls={false}
          // iOS would show a Live Text button on a paused frame, below the pager's gestures.
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView does not follow the pager's transforms.
          surfaceType="textureView"
          style={{ height, width }}
        />
      )}
    </View>
  );
}
