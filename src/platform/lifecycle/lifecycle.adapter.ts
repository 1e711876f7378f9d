import { AppState } from 'react-native';

import type { AppLifecycle } from './lifecycle';

// iOS reports "inactive" under a system prompt or Control Center, while the app is still visible.
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
