import { setLogLevel } from 'firebase/firestore';
import { JSDOM } from 'jsdom';

import { LOOPBACK_HOST } from '../../dev/endpoints';

// The phone's Firestore build needs XMLHttpRequest, which React Native has and Node lacks.
const { window } = new JSDOM('', { url: `http://${LOOPBACK_HOST}` });
globalThis.XMLHttpRequest = window.XMLHttpRequest;
afterAll(() => window.close());

// The SDK warns of each denied write, which some tests expect.
setLogLevel('error');

// Each closed channel leaves a 45-second timer, which would keep the Jest worker running.
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => {
  for (const { value: timer } of setTimeoutSpy.mock.results) clearTimeout(timer);
});
