import { createChatFixture, createFakeClient } from '@tests/support/fake-client';
import { waitUntil } from '@tests/support/wait-until';

const REPLY = { id: 'reply-1', text: 'On my way' };

async function createFixture() {
  const fixture = await createChatFixture();
  await fixture.client.session.quickReplies.saveReply(REPLY);
  return fixture;
}

test('sorts replies by text, ignoring case', async () => {
  const { quickReplies } = (await createFixture()).client.session;

  await quickReplies.saveReply({ id: 'reply-2', text: 'about RM 80' });

  expect(quickReplies.listReplies().map(({ text }) => text)).toEqual(['about RM 80', 'On my way']);
});

test('lists the replies after an offline restart', async () => {
  const { client } = await createFixture();
  client.device.connectivity.setOnline(false);

  await client.restart();

  expect(client.session.quickReplies.listReplies()).toEqual([REPLY]);
});

test("a reply reaches the user's other device", async () => {
  const { server, user } = await createFixture();

  const { session } = await createFakeClient(server, user);

  await waitUntil(() => expect(session.quickReplies.listReplies()).toEqual([REPLY]));
});
