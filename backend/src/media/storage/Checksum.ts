import { createCipheriv } from "node:crypto";

/**
 * GMAC under a fixed key, as a 128-bit checksum that is several times faster than SHA-256. It only recognizes duplicate
 * uploads: accidental collisions are negligible but deliberate ones are possible, so it must never grant access.
 */
export class Checksum {
  private readonly cipher = createCipheriv("aes-128-gcm", Buffer.alloc(16), Buffer.alloc(12));

  addBytes(bytes: Uint8Array): void {
    this.cipher.setAAD(bytes);
  }

  computeDigest(): Buffer {
    this.cipher.final();
    return this.cipher.getAuthTag();
  }
}
