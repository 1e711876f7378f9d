// Replaces expo-video, whose JavaScript cannot load without its native module.
import { createNanoEvents } from 'nanoevents';
import { useMemo } from 'react';

export const VideoView = 'VideoView';

function createFakeVideoPlayer(uri: string | null) {
  const events = createNanoEvents();

  function setPlaying(isPlaying: boolean) {
    player.playing = isPlaying;
    // A native player reports the change asynchronously.
    void Promise.resolve().then(() => events.emit('playingChange', { isPlaying }));
  }

  const player = {
    uri,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 24,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seekBy: (offsetSec: number) => void (player.currentTime += offsetSec),
    addListener: (name: string, listener: () => void) => ({ remove: events.on(name, listener) }),
    emit: (name: string, payload?: object) => events.emit(name, payload),
  };
  return player;
}

export function useVideoPlayer(uri: string | null) {
  return useMemo(() => createFakeVideoPlayer(uri), [uri]);
}
