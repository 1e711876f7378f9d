import type { Unsubscribe } from '../subscription';

export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` when the value changes. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
