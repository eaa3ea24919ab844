export type Crypto = {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  calculateSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
};
