import { cryptography } from './cryptography.adapter';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text, { encoding } = { encoding: 'hex' }) =>
      createHash(algorithm).update(text).digest(encoding),
    randomUUID,
  };
});

test('computes SHA-256 in lower-case hexadecimal', async () => {
  expect(await cryptography.computeSha256('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('creates a UUID', () => {
  expect(cryptography.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
});
