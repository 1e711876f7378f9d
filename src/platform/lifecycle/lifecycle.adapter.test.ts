import { AppState } from 'react-native';

import { lifecycle } from './lifecycle.adapter';

describe.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('app state "%s"', (appState, isForeground) => {
  test(`reads as isForeground=${isForeground}`, () => {
    AppState.currentState = appState;

    expect(lifecycle.isForeground()).toBe(isForeground);
  });

  test(`is reported to a subscriber as ${isForeground}`, () => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitChange(appState);

    expect(listener.mock.calls).toEqual([[isForeground]]);
  });
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
