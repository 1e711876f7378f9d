import { cacheSeed } from '@tests/support/cached-seed';
import { createBlock, createHandlerContext, seedCategory } from '@tests/support/handler-context';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { listReports } from '../../functions/src/safety/moderation';
import { reportAbuse } from '../../functions/src/safety/report-abuse';

/** The peer has sent the messages "1" to "6", and the reporter has replied. */
const seedConversation = cacheSeed(async (context) => {
  const reporter = await createUser(context, { displayName: 'Aisyah' });
  const peer = await createUser(context, { displayName: 'Hafiz' });
  const messages = ['1', '2', '3', '4', '5', '6', 'Reply'].map((body, index) => ({
    sender: body === 'Reply' ? reporter : peer,
    body,
    createdAtMs: index + 1,
  }));
  const conversationId = await createConversation(context, { user: reporter, peer, messages });
  return { reporter, peer, conversationId };
});

async function createFixture() {
  const context = createHandlerContext();
  const { reporter, peer, conversationId } = await seedConversation(context);
  const target = { kind: 'user', userId: peer.userId, conversationId };
  return {
    context,
    reporter,
    peer,
    target,
    sendReport: (fields = {}, caller = reporter) =>
      reportAbuse(context, { target, reason: 'spam', ...fields }, caller),
    readReports: () => listReports(context.firestore, 10),
  };
}

test("copies the reported user's last five messages", async () => {
  const { sendReport, readReports } = await createFixture();

  await sendReport();

  expect(await readReports()).toMatchObject([{ excerpts: ['2', '3', '4', '5', '6'] }]);
});

test('copies the text of a reported profile', async () => {
  const { context, peer, sendReport, readReports } = await createFixture();
  await seedCategory(context);
  await createPublishedProvider(context, peer, { description: 'Send a deposit before we visit.' });

  await sendReport({ target: { kind: 'provider', userId: peer.userId } });

  expect(await readReports()).toMatchObject([
    { excerpts: ['Hafiz Plumbing', 'Send a deposit before we visit.'] },
  ]);
});

test('keeps the earlier report if the reported text has changed', async () => {
  const { context, reporter, peer, sendReport, readReports } = await createFixture();
  await sendReport();
  const messages = [{ sender: peer, body: '7', createdAtMs: 100 }];
  await createConversation(context, { user: reporter, peer, messages });

  await sendReport();

  expect(await readReports()).toHaveLength(2);
});

test("replaces the caller's earlier report of the same text", async () => {
  const { sendReport, readReports } = await createFixture();
  await sendReport();

  await sendReport({ reason: 'scam' });

  expect(await readReports()).toMatchObject([{ reason: 'scam' }]);
});

test('accepts a report of a user who has blocked the reporter', async () => {
  const { context, reporter, peer, sendReport, readReports } = await createFixture();
  await createBlock(context, peer, reporter);

  await sendReport();

  expect(await readReports()).toHaveLength(1);
});

test('rejects a caller who is not in the conversation', async () => {
  const { context, sendReport } = await createFixture();
  const stranger = await createUser(context, { displayName: 'Arun' });

  await expect(sendReport({}, stranger)).rejects.toMatchObject({ code: 'not-found' });
});

test('rejects a profile that is not published', async () => {
  const { peer, sendReport } = await createFixture();

  const report = sendReport({ target: { kind: 'provider', userId: peer.userId } });

  await expect(report).rejects.toMatchObject({ code: 'not-found' });
});

test("rejects a report of the caller's own account", async () => {
  const { peer, sendReport } = await createFixture();

  await expect(sendReport({}, peer)).rejects.toMatchObject({ code: 'invalid-input' });
});
