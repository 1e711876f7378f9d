import NetInfo from '@react-native-community/netinfo';
import { createNanoEvents } from 'nanoevents';

import type { Connectivity } from './connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google URL. The system's connection state is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const events = createNanoEvents<{ change: (isOnline: boolean) => void }>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    events.emit('change', isOnline);
  });

  return { isOnline: () => isOnline, subscribe: (listener) => events.on('change', listener) };
}
