import { createWebhookSmsGateway } from './sms.gateway';

const SMS = { to: '+60123456789', text: '481907 is your Dekat code.' };

function createFixture({ url = 'https://sms.example/send', secret = 'token', status = 204 } = {}) {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(null, { status }));
  const gateway = createWebhookSmsGateway({
    url: { name: 'SMS_WEBHOOK_URL', value: () => url },
    secret: { name: 'SMS_WEBHOOK_SECRET', value: () => secret },
  });
  return { fetchSpy, gateway };
}

afterEach(() => jest.restoreAllMocks());

test('posts the SMS as JSON with the bearer secret', async () => {
  const { fetchSpy, gateway } = createFixture();

  await gateway.send(SMS);

  expect(fetchSpy.mock.lastCall).toMatchObject([
    'https://sms.example/send',
    { method: 'POST', headers: { authorization: 'Bearer token' }, body: JSON.stringify(SMS) },
  ]);
});

test('rejects a status other than 2xx', async () => {
  await expect(createFixture({ status: 502 }).gateway.send(SMS)).rejects.toThrow('status 502');
});

test('names a missing parameter', async () => {
  await expect(createFixture({ secret: '' }).gateway.send(SMS)).rejects.toThrow(
    'SMS_WEBHOOK_SECRET',
  );
});

test('refuses a URL without TLS', async () => {
  await expect(createFixture({ url: 'http://sms.example' }).gateway.send(SMS)).rejects.toThrow(
    'https://',
  );
});
