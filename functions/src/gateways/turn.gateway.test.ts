import { createTurnRestGateway } from './turn.gateway';

function createConfiguration({ urls = 'turn:turn.example:3478', secret = 'shared-secret' } = {}) {
  return createTurnRestGateway({
    urls: { name: 'TURN_URLS', value: () => urls },
    secret: { name: 'TURN_SECRET', value: () => secret },
  }).createIceConfiguration('user-1', 1_800_000_000_000);
}

test('allows only relayed connections', () => {
  expect(createConfiguration().iceTransportPolicy).toBe('relay');
});

test('signs a username that expires in six hours', () => {
  // printf 1800021600:user-1 | openssl dgst -sha1 -hmac shared-secret -binary | base64
  expect(createConfiguration().iceServers).toMatchObject([
    { username: '1800021600:user-1', credential: 'dhGWy352IYfXeeIaf2U+f+pui/I=' },
  ]);
});

test('splits a list of URLs', () => {
  const { iceServers } = createConfiguration({ urls: 'turn:a.example, turns:a.example:443' });

  expect(iceServers[0]?.urls).toEqual(['turn:a.example', 'turns:a.example:443']);
});

test('names a URL that cannot relay', () => {
  expect(() => createConfiguration({ urls: 'stun:a.example' })).toThrow('"stun:a.example"');
});

test('names a missing secret', () => {
  expect(() => createConfiguration({ secret: '' })).toThrow('TURN_SECRET');
});
