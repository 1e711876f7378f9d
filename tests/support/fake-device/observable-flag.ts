import { createNanoEvents } from 'nanoevents';

/** A boolean that notifies subscribers when a test changes it. */
export function createObservableFlag(initialValue: boolean) {
  const events = createNanoEvents();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      if (nextValue === value) return;
      value = nextValue;
      events.emit('change', value);
    },
    subscribe: (listener: (value: boolean) => void) => events.on('change', listener),
  };
}
