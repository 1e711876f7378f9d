import { SECOND_MS } from '@domain/time';
import { type Observable, observable } from '@legendapp/state';

import type { TaskScope } from '@/lib/tasks/task-scope';

const TOAST_DURATION_MS = 4 * SECOND_MS;

export interface ToastStore {
  message$: Observable<string | null>;
  /** Replaces the visible toast. `message` is already translated. */
  showToast: (message: string) => void;
}

export function createToastStore(tasks: TaskScope): ToastStore {
  const message$ = observable<string | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  tasks.onDispose(() => clearTimeout(timer));

  function showToast(message: string): void {
    clearTimeout(timer);
    message$.set(message);
    timer = setTimeout(() => message$.set(null), TOAST_DURATION_MS);
  }

  return { message$, showToast };
}
