import { AppState } from 'react-native';

import { lifecycle } from './lifecycle.adapter';

/** Returns the values that a subscriber receives while an active app enters each of `appStates`. */
function collectChanges(...appStates: string[]) {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  lifecycle.subscribe((isForeground) => changes.push(isForeground));
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  appStates.forEach((appState) => emitChange(appState));
  return changes;
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reads app state "%s" as isForeground=%s', (appState, isForeground) => {
  AppState.currentState = appState;

  expect(lifecycle.isForeground()).toBe(isForeground);
});

test('reports a move to the background and the return', () => {
  expect(collectChanges('inactive', 'background', 'inactive', 'active')).toEqual([false, true]);
});

test('reports nothing for a system prompt', () => {
  expect(collectChanges('inactive', 'active')).toEqual([]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
