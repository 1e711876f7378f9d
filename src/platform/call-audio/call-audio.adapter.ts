import { RING_TIMEOUT_MS } from '@domain/call';
import { SECOND_MS } from '@domain/time';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { lightColors } from '@/constants/colors';

import type { CrashReporter } from '../crash-reporter/crash-reporter';
import type { CallAudio, OngoingCallNotification } from './call-audio';

const RING_TIMEOUT_SECONDS = RING_TIMEOUT_MS / SECOND_MS;
// InCallManager plays a pattern once, so it alternates on and off for the whole ring timeout.
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_TIMEOUT_SECONDS).fill(SECOND_MS)];

/**
 * Android mutes the microphone of a background app that has no foreground service. The service
 * runs a headless task, which also keeps JavaScript timers running, and stops when the task ends.
 * Stopping it from outside could precede `startForeground`, for which Android kills the app.
 */
function runForegroundService(
  { title, body }: OngoingCallNotification,
  sessionEnd: Promise<void>,
): Promise<void> {
  return BackgroundService.start(() => sessionEnd, {
    taskName: 'VoiceCall',
    taskTitle: title,
    taskDesc: body,
    // The config plugin of expo-notifications generates this drawable.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: lightColors.brand,
    linkingURI: createURL('/call'),
    foregroundServiceType: ['microphone'],
  });
}

export function createCallAudio(crashReporter: CrashReporter): CallAudio {
  return {
    startRingtone() {
      // iOS gives apps no access to the user's ringtone, so it plays the files in assets/sounds.
      InCallManager.startRingtone(
        Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_',
        VIBRATION_PATTERN_MS,
        'default',
        RING_TIMEOUT_SECONDS,
      );
      return () => InCallManager.stopRingtone();
    },

    startRingback() {
      InCallManager.startRingback(Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_');
      return () => InCallManager.stopRingback();
    },

    startVoiceSession(notification) {
      // For "audio", InCallManager selects the earpiece and manages the proximity sensor.
      InCallManager.start({ media: 'audio' });
      let resolveSessionEnd: () => void;
      const sessionEnd = new Promise<void>((resolve) => {
        resolveSessionEnd = resolve;
      });
      if (Platform.OS === 'android') {
        runForegroundService(notification, sessionEnd).catch(crashReporter.recordError);
      }
      return () => {
        InCallManager.stop();
        resolveSessionEnd();
      };
    },

    setSpeakerOn(isSpeakerOn) {
      // false would force the earpiece even with a headset. null, which the library documents but
      // omits from its types, selects the default route.
      InCallManager.setForceSpeakerphoneOn((isSpeakerOn ? true : null) as boolean);
      // On iOS the sensor would also turn the screen off while audio plays through the speaker.
      if (Platform.OS !== 'ios') return;
      if (isSpeakerOn) InCallManager.stopProximitySensor();
      else InCallManager.startProximitySensor();
    },
  };
}
