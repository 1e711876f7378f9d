import { MINUTE_MS } from '@domain/time';

import {
  createTurnRestGateway,
  TURN_CREDENTIAL_LIFETIME_MS,
} from '../../functions/src/gateways/turn.gateway';
import { connectCall, expectAudio, openSharedThread } from '../support/calls';
import type { SignedInDevice } from '../support/device-pool';
import { expect, test } from '../support/fixtures';
import { listStats } from '../support/webrtc-probe';
import { type Coturn, startCoturn } from './coturn';

let coturn: Coturn;

const gateway = createTurnRestGateway({
  urls: { name: 'TURN_URLS', value: () => coturn.url },
  secret: { name: 'TURN_SECRET', value: () => coturn.secret },
});

/** The emulator's entry configures no TURN server, so the production gateway responds instead. */
function routeIceServersToGateway({ page, user }: SignedInDevice) {
  return page.route('**/getIceServers', (route) =>
    route.fulfill({ json: { result: gateway.createIceConfiguration(user.userId, Date.now()) } }),
  );
}

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  coturn = await startCoturn();
});
test.afterAll(() => coturn.stopServer());

test('a relay-only call carries audio both ways through coturn', async ({ backend, signInAs }) => {
  const devices = await Promise.all([signInAs('Aisyah'), signInAs('Wei Ling')]);
  await Promise.all(devices.map(routeIceServersToGateway));
  await openSharedThread(backend, ...devices);

  await connectCall(...devices);

  await Promise.all(devices.map(expectAudio));
  for (const { page } of devices) {
    const candidates = await listStats(page, 'local-candidate');
    expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(
      new Set(['relay']),
    );
  }
});

test('coturn refuses an expired credential', async ({ openDevice }) => {
  const { page } = await openDevice();
  const issueTimeMs = Date.now() - TURN_CREDENTIAL_LIFETIME_MS - MINUTE_MS;

  const result = await page.evaluate(
    async (configuration) => {
      const connection = new RTCPeerConnection(configuration);
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      connection.addTrack(stream.getTracks()[0]!);
      return new Promise((resolve) => {
        connection.onicecandidateerror = ({ errorCode }) => resolve({ errorCode });
        connection.onicecandidate = ({ candidate }) => resolve({ candidateType: candidate?.type });
        void connection.setLocalDescription();
      });
    },
    gateway.createIceConfiguration('user', issueTimeMs),
  );

  expect(result).toEqual({ errorCode: 401 });
});
