import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { createNanoEvents } from 'nanoevents';

import type { Connectivity } from './connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google URL. The system's connection state is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const events = createNanoEvents<{ change: (isOnline: boolean) => void }>();
  let isOnline = true;
  let networkType: NetInfoStateType | undefined;

  function setOnline(isNowOnline: boolean): void {
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    events.emit('change', isOnline);
  }

  NetInfo.addEventListener(({ isConnected, type }) => {
    // A handover between Wi-Fi and mobile data breaks every connection, as a short outage does.
    if (networkType !== undefined && type !== networkType) setOnline(false);
    networkType = type;
    // isConnected is null while the state is unknown.
    setOnline(isConnected !== false);
  });

  return { isOnline: () => isOnline, subscribe: (listener) => events.on('change', listener) };
}
