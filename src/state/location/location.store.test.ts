import { createChatFixture } from '@tests/support/fake-client';
import { offsetNorth } from '@tests/support/listings';

import { POSITION_TIMEOUT_MS, POSITION_TTL_MS } from './location.store';

const POSITION = { lat: 3.11, lng: 101.62 };

async function createFixture() {
  const { client } = await createChatFixture();
  const { device, session } = client;
  jest.useFakeTimers();
  device.location.getCurrentPosition = async () => ({ ...POSITION });

  async function resumeAfter(durationMs: number) {
    device.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(durationMs);
    device.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { service: device.location, store: session.location, resumeAfter };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['ready', POSITION],
  ['unavailable', null],
])(
  'a position that never arrives times out to "%s" with last known position %j',
  async (status, position) => {
    const { service, store } = await createFixture();
    service.getCurrentPosition = () => new Promise(() => {});
    service.getLastKnownPosition = async () => position;

    void store.refreshPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(store.state$.get()).toEqual({ status, position });
  },
);

test('a second caller waits for the refresh in progress', async () => {
  const { store } = await createFixture();
  void store.refreshPosition();

  await store.refreshPosition();

  expect(store.state$.position.get()).toEqual(POSITION);
});

test('ignores a movement of a few metres', async () => {
  const { service, store } = await createFixture();
  await store.refreshPosition();
  service.getCurrentPosition = async () => offsetNorth(POSITION, 0.005);

  await store.refreshPosition();

  expect(store.state$.position.get()).toEqual(POSITION);
});

test('updates an expired position when the app resumes', async () => {
  const { service, store, resumeAfter } = await createFixture();
  await store.refreshPosition();
  service.getCurrentPosition = async () => offsetNorth(POSITION, 30);

  await resumeAfter(POSITION_TTL_MS);

  expect(store.state$.position.get()).toEqual(offsetNorth(POSITION, 30));
});

test.each([
  ['differs by measurement noise', async () => offsetNorth(POSITION, 0.1)],
  ['fails', () => Promise.reject(new Error('Location services are disabled'))],
])('keeps the position when a reading on resume %s', async (_outcome, getCurrentPosition) => {
  const { service, store, resumeAfter } = await createFixture();
  await store.refreshPosition();
  service.getCurrentPosition = getCurrentPosition;

  await resumeAfter(POSITION_TTL_MS);

  expect(store.state$.get()).toEqual({ status: 'ready', position: POSITION });
});

test('recovers when the permission was granted in the system settings', async () => {
  const { service, store, resumeAfter } = await createFixture();
  service.requestPermission = async () => false;
  await store.refreshPosition();
  service.requestPermission = async () => true;

  await resumeAfter(0);

  expect(store.state$.status.get()).toBe('ready');
});
