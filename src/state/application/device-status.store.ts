import { MINUTE_MS } from '@domain/time';
import { type Observable, observable } from '@legendapp/state';
import { startOfToday } from 'date-fns/startOfToday';

import type { TaskScope } from '@/lib/tasks/task-scope';
import type { DeviceServices } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

export interface DeviceStatusStore {
  isOnline$: Observable<boolean>;
  isForeground$: Observable<boolean>;
  /** The start of the current calendar day. Labels such as "Yesterday" observe it. */
  todayMs$: Observable<number>;
  /** Calls `listener` when the network returns, or when the app returns to the foreground. */
  onResume: (listener: () => void) => Unsubscribe;
}

export function createDeviceStatusStore(
  { connectivity, lifecycle }: DeviceServices,
  tasks: TaskScope,
): DeviceStatusStore {
  const isOnline$ = observable(connectivity.isOnline());
  const isForeground$ = observable(lifecycle.isForeground());
  tasks.onDispose(connectivity.subscribe((isOnline) => isOnline$.set(isOnline)));
  tasks.onDispose(lifecycle.subscribe((isForeground) => isForeground$.set(isForeground)));

  function onResume(listener: () => void): Unsubscribe {
    const subscriptions = [isOnline$, isForeground$].map((status$) =>
      status$.onChange(({ value }) => {
        if (value) listener();
      }),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const todayMs$ = observable(startOfToday().getTime());
  const updateToday = (): void => todayMs$.set(startOfToday().getTime());
  const clockTimer = setInterval(updateToday, MINUTE_MS);
  tasks.onDispose(() => clearInterval(clockTimer));
  tasks.onDispose(onResume(updateToday));

  return { isOnline$, isForeground$, todayMs$, onResume };
}
