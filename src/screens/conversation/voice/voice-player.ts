import { type Observable, observable } from '@legendapp/state';
import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { activateAudioSession } from './audio-session';

const STATUS_INTERVAL_MS = 100;
const END_TOLERANCE_SEC = 0.1;

/** The player's id for the voice draft, which has no message yet. */
export const DRAFT_MESSAGE_ID = 'draft';

/** Plays the voice messages of one conversation, one at a time, and keeps the position of each. */
export interface VoicePlayer {
  /** Playback is disabled while this is true. */
  isRecording$: Observable<boolean>;
  getPlayingMessageId: () => string | null;
  getPositionSec: (messageId: string) => number;
  /** `loadFile` resolves to the local URI, or to null if the user cancels its download. */
  playMessage: (messageId: string, loadFile: () => Promise<string | null>) => Promise<void>;
  seekMessage: (messageId: string, positionSec: number) => Promise<void>;
  /** Ends the message's playback, and returns its position to the start. */
  resetMessage: (messageId: string) => void;
  /** Also deactivates the audio session on iOS, so that other apps resume their audio. */
  pausePlayback: () => void;
  /** Pauses and leaves the audio session active, for the call or the recording that follows. */
  interruptPlayback: () => void;
}

interface Playback {
  messageId: string;
  player?: AudioPlayer;
  hasStarted?: boolean;
}

/** On iOS, the default tolerances are unlimited. */
function seekExactly(player: AudioPlayer, positionSec: number): Promise<void> {
  return player.seekTo(positionSec, 0, 0);
}

export function createVoicePlayer(onPlaybackError: () => void): VoicePlayer {
  const playingMessageId$ = observable<string | null>(null);
  const positions$ = observable(new Map<string, number>());
  let currentPlayback: Playback | null = null;

  const getPositionSec = (messageId: string): number => positions$.get(messageId).get() ?? 0;

  function releasePlayback(): void {
    const player = currentPlayback?.player;
    currentPlayback = null;
    playingMessageId$.set(null);
    player?.remove();
    player?.release();
  }

  function pausePlayback(): void {
    currentPlayback?.player?.pause();
    releasePlayback();
  }

  function handleStatus(playback: Playback, status: AudioStatus): void {
    if (playback !== currentPlayback) return;
    const { playing, isBuffering, didJustFinish, currentTime, duration, error } = status;
    if (playing) {
      playback.hasStarted = true;
      positions$.set(playback.messageId, currentTime);
    }
    if (error) onPlaybackError();
    // The system pauses the player for a phone call, and iOS also when a headset disconnects.
    const isPausedBySystem = playback.hasStarted && !playing && !isBuffering;
    // iOS can report the pause at the end of the file before it reports didJustFinish.
    const isPausedAtEnd = isPausedBySystem && duration - currentTime < END_TOLERANCE_SEC;
    if (didJustFinish || isPausedAtEnd) positions$.set(playback.messageId, 0);
    if (didJustFinish || error || isPausedBySystem) releasePlayback();
  }

  async function startPlayer(playback: Playback, uri: string | null): Promise<void> {
    // Each await gives the user, or a call, time to end this playback.
    if (playback !== currentPlayback) return;
    if (uri === null) return releasePlayback();
    await activateAudioSession('playback');
    if (playback !== currentPlayback) return;

    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    playback.player = player;
    player.addListener('playbackStatusUpdate', (status) => handleStatus(playback, status));
    const positionSec = getPositionSec(playback.messageId);
    if (positionSec > 0) await seekExactly(player, positionSec);
    if (playback === currentPlayback) player.play();
  }

  return {
    isRecording$: observable(false),
    getPlayingMessageId: () => playingMessageId$.get(),
    getPositionSec,

    async playMessage(messageId, loadFile) {
      releasePlayback();
      const playback: Playback = { messageId };
      currentPlayback = playback;
      playingMessageId$.set(messageId);
      try {
        await startPlayer(playback, await loadFile());
      } catch (error) {
        if (playback !== currentPlayback) return;
        releasePlayback();
        throw error;
      }
    },

    async seekMessage(messageId, positionSec) {
      positions$.set(messageId, positionSec);
      if (currentPlayback?.messageId !== messageId) return;
      // A player reports that it is not playing while it seeks.
      currentPlayback.hasStarted = false;
      if (currentPlayback.player) await seekExactly(currentPlayback.player, positionSec);
    },

    resetMessage(messageId) {
      if (currentPlayback?.messageId === messageId) pausePlayback();
      positions$.set(messageId, 0);
    },

    pausePlayback,
    interruptPlayback: releasePlayback,
  };
}
