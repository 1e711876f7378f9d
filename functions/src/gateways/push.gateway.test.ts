import { createWebhookPushSender, type PushPayload } from './push.gateway';

const PAYLOAD: PushPayload = {
  id: 'message-1',
  deviceTokens: [{ token: 'token-1', platform: 'ios' }],
  title: 'Aisyah',
  body: 'Hi',
  priority: 'default',
  ttlSeconds: 60,
  data: { userId: 'b', category: 'message', conversationId: 'a_b', route: '/conversation/a_b' },
};

function createFixture(response = new Response(null, { status: 204 })) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const sender = createWebhookPushSender({
    url: { name: 'PUSH_WEBHOOK_URL', value: () => 'https://push.example/send' },
    secret: { name: 'PUSH_WEBHOOK_SECRET', value: () => 'secret' },
  });
  return { fetchSpy, sender };
}

afterEach(() => jest.restoreAllMocks());

test('posts the user id and the payload with the bearer secret', async () => {
  const { fetchSpy, sender } = createFixture();

  await sender.send('b', PAYLOAD);

  const expectedBody = JSON.stringify({ userId: 'b', ...PAYLOAD });
  expect(fetchSpy.mock.lastCall).toMatchObject([
    'https://push.example/send',
    { headers: { authorization: 'Bearer secret' }, body: expectedBody },
  ]);
});

test('returns the invalid tokens of the response', async () => {
  const { sender } = createFixture(Response.json({ invalidTokens: ['token-1'] }));

  expect(await sender.send('b', PAYLOAD)).toEqual({ invalidTokens: ['token-1'] });
});

test('accepts a response without a body', async () => {
  expect(await createFixture().sender.send('b', PAYLOAD)).toEqual({ invalidTokens: [] });
});
