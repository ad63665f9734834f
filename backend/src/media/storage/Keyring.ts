import { createCipheriv, createDecipheriv, createSecretKey, randomBytes, type KeyObject } from "node:crypto";

import type { Row } from "../../database/schema";
import { computeKeyedHash } from "../../keyedHash";
import { StorageError } from "./StorageError";

export type WrappedKey = Pick<Row<"media_blobs">, "key_id" | "wrapped_key">;

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function computeKeyId(masterKey: Buffer): string {
  return computeKeyedHash(masterKey, "media key id", "").toString("hex", 0, 8);
}

function deriveWrappingKey(masterKey: Buffer): KeyObject {
  return createSecretKey(computeKeyedHash(masterKey, "media key wrapping", ""));
}

/** Wraps blob keys under the current master key, and unwraps them under the current or a previous one. */
export class Keyring {
  readonly currentKeyId: string;
  private readonly currentWrappingKey: KeyObject;
  private readonly wrappingKeysById: Map<string, KeyObject>;

  constructor(masterKey: Buffer, previousMasterKey = masterKey) {
    this.currentKeyId = computeKeyId(masterKey);
    this.currentWrappingKey = deriveWrappingKey(masterKey);
    this.wrappingKeysById = new Map(
      [masterKey, previousMasterKey].map((key) => [computeKeyId(key), deriveWrappingKey(key)]),
    );
  }

  hasKey(keyId: string): boolean {
    return this.wrappingKeysById.has(keyId);
  }

  wrapKey(blobKey: Buffer): WrappedKey {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv("aes-256-gcm", this.currentWrappingKey, nonce);
    const bytes = Buffer.concat([nonce, cipher.update(blobKey), cipher.final(), cipher.getAuthTag()]);
    return { key_id: this.currentKeyId, wrapped_key: bytes.toString("base64") };
  }

  unwrapKey({ key_id: keyId, wrapped_key: wrappedKey }: WrappedKey): Buffer {
    const wrappingKey = this.wrappingKeysById.get(keyId);
    if (!wrappingKey) throw new StorageError("unreachable", `master key ${keyId} is not in this process's settings`);
    const bytes = Buffer.from(wrappedKey, "base64");
    const decipher = createDecipheriv("aes-256-gcm", wrappingKey, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
  }
}
