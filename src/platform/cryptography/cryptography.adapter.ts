import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Cryptography } from './cryptography';

export const cryptography: Cryptography = {
  createUuid: () => randomUUID(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
