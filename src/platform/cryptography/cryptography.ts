export interface Cryptography {
  createUuid: () => string;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256: (text: string) => Promise<string>;
}
