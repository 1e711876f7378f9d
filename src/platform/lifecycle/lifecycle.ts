import type { Unsubscribe } from '../subscription';

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` when the value changes. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
