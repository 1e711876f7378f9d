import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity.adapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitState = (isConnected) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

test('disables the reachability probe', () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('notifies subscribers only of changes', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('treats an unknown state as online', () => {
  const connectivity = createConnectivity();

  emitState(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('reports a handover between networks as a reconnection', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  handleState({ isConnected: true, type: 'wifi' });
  handleState({ isConnected: true, type: 'cellular' });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
