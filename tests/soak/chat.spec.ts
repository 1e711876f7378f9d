import { once } from 'node:events';

import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { type Browser, expect, test } from '@playwright/test';
import { randomLcg } from 'd3-random';
import { range, sum } from 'es-toolkit';
import { build } from 'esbuild';
import express from 'express';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';
import { createEmulatorContext } from '../../dev/functions/emulator-context';
import { createConversation, createUser } from '../../dev/seed/factories';
import { startFaultProxy } from './fault-proxy';

const CLIENT_COUNT = 6;
const MESSAGE_COUNT = 2_000;
const CUT_PROBABILITY_PER_CHUNK = 0.02;
const EXCHANGE_TIMEOUT_MS = 7 * MINUTE_MS;

const backend = createEmulatorContext();

async function startPageServer() {
  const { outputFiles } = await build({
    entryPoints: ['tests/soak/browser-client.ts'],
    bundle: true,
    write: false,
    define: { 'process.env': JSON.stringify({ EXPO_PUBLIC_BACKEND: 'test' }) },
  });
  const server = express()
    .get('/', (_request, response) => response.send('<script src="client.js"></script>'))
    .get('/client.js', (_request, response) => response.type('js').send(outputFiles[0].text))
    .use(express.static('node_modules/sql.js/dist'))
    .listen(0, LOOPBACK_HOST)
    .unref();
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

async function launchClient(browser: Browser, pageUrl: string, firestorePort: number) {
  const user = await createUser(backend, { displayName: 'Client' });
  const customToken = await backend.auth.createCustomToken(user.userId);
  const page = await browser.newPage();
  await page.goto(pageUrl);
  const options = { userId: user.userId, customToken, firestorePort };
  return { user, handle: await page.evaluateHandle((value) => window.startClient(value), options) };
}

/** Pairs each client with the next one, and returns both members of each conversation. */
async function createMembers(clients: Awaited<ReturnType<typeof launchClient>>[]) {
  const members = [];
  for (const [index, client] of clients.entries()) {
    const peer = clients[(index + 1) % clients.length];
    const conversationId = await createConversation(backend, {
      user: client.user,
      peer: peer.user,
    });
    members.push({ ...client, conversationId }, { ...peer, conversationId });
  }
  return members.map(({ user, handle, conversationId }, memberIndex) => {
    const bodies = range(memberIndex, MESSAGE_COUNT, members.length).map(String);
    return {
      userId: user.userId,
      conversationId,
      bodies,
      sendTexts: () =>
        handle.evaluate((client, values) => client.sendTexts(...values), [conversationId, bodies]),
      listThread: () => handle.evaluate((client, id) => client.listThread(id), conversationId),
      retryFailedMessages: () =>
        handle.evaluate((client, id) => client.retryFailedMessages(id), conversationId),
    };
  });
}

async function fetchServerThread(conversationId: string) {
  const messages = backend.firestore.collection('messages');
  const query = messages.where('conversationId', '==', conversationId).orderBy('createdAt');
  return (await query.get()).docs.map((document) => document.data());
}

test('no message is lost, duplicated or reordered while connections are cut', async ({
  browser,
}) => {
  const getRandomValue = randomLcg(1);
  const shouldCut = () => getRandomValue() < CUT_PROBABILITY_PER_CHUNK;
  const proxy = await startFaultProxy(PORTS.firestore, shouldCut);
  const pageUrl = await startPageServer();
  const clients = await Promise.all(
    range(CLIENT_COUNT).map(() => launchClient(browser, pageUrl, proxy.port)),
  );
  const members = await createMembers(clients);
  const retriedBodies = new Set<string>();

  async function retryAndCountSyncedMessages() {
    const syncedCounts = await Promise.all(
      members.map(async ({ retryFailedMessages, listThread }) => {
        for (const body of await retryFailedMessages()) retriedBodies.add(body);
        return (await listThread()).filter(({ createdAt }) => createdAt !== null).length;
      }),
    );
    const syncedCount = sum(syncedCounts);
    console.log({ syncedCount, retriedCount: retriedBodies.size, cutCounts: proxy.cutCounts });
    return syncedCount;
  }

  await Promise.all(members.map(({ sendTexts }) => sendTexts()));
  // Both members of a conversation store each message.
  await expect
    .poll(retryAndCountSyncedMessages, {
      timeout: EXCHANGE_TIMEOUT_MS,
      intervals: [10 * SECOND_MS],
    })
    .toBeGreaterThanOrEqual(2 * MESSAGE_COUNT);
  proxy.close();

  expect(proxy.cutCounts.response).toBeGreaterThan(0);
  for (const { userId, conversationId, bodies, listThread } of members) {
    const serverThread = await fetchServerThread(conversationId);
    const sentMessages = serverThread.filter(({ senderId }) => senderId === userId);
    const sentBodies = sentMessages.map(({ body }) => body);
    const hasNeverFailed = (body: string) => !retriedBodies.has(body);

    expect(sentBodies.toSorted()).toEqual(bodies.toSorted());
    expect(sentBodies.filter(hasNeverFailed)).toEqual(bodies.filter(hasNeverFailed));
    expect((await listThread()).map(({ content }) => content.body)).toEqual(
      serverThread.map(({ body }) => body),
    );
  }
  for (const { handle } of clients) {
    expect(await handle.evaluate((client) => client.recordedErrors)).toEqual([]);
  }
});
