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
const DROP_PROBABILITY = 0.01;

// The emulator stalls once a cut listener has 10,000 undelivered messages. Sending in rounds, and
// restarting the listeners between them, keeps each listener's result and backlog small.
const ROUND_COUNT = 16;
const MESSAGES_PER_ROUND = 125;
const ROUND_TIMEOUT_MS = 2 * MINUTE_MS;

// This project has the rules and no triggers, which the Functions emulator runs one at a time.
const projectId = 'demo-dekat-soak';
const backend = createEmulatorContext(projectId);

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
  const options = { projectId, userId: user.userId, customToken, firestorePort };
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
    for (const { handle } of [client, peer]) {
      await expect
        .poll(() => handle.evaluate((member, id) => member.hasConversation(id), conversationId), {
          timeout: ROUND_TIMEOUT_MS,
        })
        .toBe(true);
    }
    members.push({ ...client, conversationId }, { ...peer, conversationId });
  }
  return members.map(({ user, handle, conversationId }, memberIndex) => {
    const listBodies = (roundIndex: number) =>
      range(memberIndex, MESSAGES_PER_ROUND, members.length).map(
        (index) => `${roundIndex}.${index}`,
      );
    return {
      userId: user.userId,
      conversationId,
      bodies: range(ROUND_COUNT).flatMap(listBodies),
      sendTexts: (roundIndex: number) =>
        handle.evaluate(
          (client, values) => client.sendTexts(...values),
          [conversationId, listBodies(roundIndex)],
        ),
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
  const shouldDrop = () => getRandomValue() < DROP_PROBABILITY;
  const proxy = await startFaultProxy(PORTS.firestore, shouldDrop);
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
    return sum(syncedCounts);
  }

  for (const roundIndex of range(ROUND_COUNT)) {
    await Promise.all(clients.map(({ handle }) => handle.evaluate((client) => client.restart())));
    await Promise.all(members.map(({ sendTexts }) => sendTexts(roundIndex)));
    if (roundIndex % 4 === 0) proxy.dropOpenConnections();
    // Both members of a conversation store each message.
    await expect
      .poll(retryAndCountSyncedMessages, { timeout: ROUND_TIMEOUT_MS, intervals: [SECOND_MS] })
      .toBe(2 * (roundIndex + 1) * MESSAGES_PER_ROUND);
    console.log({ roundIndex, retriedCount: retriedBodies.size, ...proxy.dropCounts });
  }
  proxy.close();

  expect(proxy.dropCounts.response).toBeGreaterThan(0);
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
