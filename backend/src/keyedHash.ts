import { createHmac } from "node:crypto";

/** HMAC-SHA-256 for short-lived, low-entropy values, which a database dump would otherwise reveal by brute force. */
export function computeKeyedHash(masterKey: Buffer, purpose: string, value: string): Buffer {
  return createHmac("sha256", masterKey).update(`${purpose}\n${value}`).digest();
}
