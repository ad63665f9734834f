import { api, hasErrorCode, type Upload } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";

import type { LocalFile } from "../LocalFile";

/** Requests in flight, by file name: a cancellation needs the object key that they will return. */
const pendingReservations = new Map<string, Promise<Upload>>();

async function findReservation({ client }: Account, objectKey: string): Promise<Upload | undefined> {
  try {
    return await client.call(api.getUpload, { params: { objectKey } });
  } catch (error) {
    if (hasErrorCode(error, "upload_expired", "not_found")) return undefined;
    throw error;
  }
}

async function findOrCreateReservation(account: Account, file: LocalFile): Promise<Upload> {
  const { name, kind, sizeBytes, waveform, objectKey } = file;
  const existingUpload = objectKey ? await findReservation(account, objectKey) : undefined;
  // A repeated request reserves no second time; the replacement of an expired reservation has its own id.
  const clientId = objectKey ?? name.replace(/\.\w+$/, "");
  return existingUpload ?? account.client.call(api.createUpload, { body: { kind, sizeBytes, waveform, clientId } });
}

/** Returns the file's reservation on the server, and makes a new one when it has none or it has expired. */
export function reserveUpload(account: Account, file: LocalFile): Promise<Upload> {
  const reservation = findOrCreateReservation(account, file).finally(() => pendingReservations.delete(file.name));
  pendingReservations.set(file.name, reservation);
  return reservation;
}

/** When this fails, as it does offline, the server frees the reservation after a day. */
export async function cancelReservation({ client }: Account, file: LocalFile): Promise<void> {
  const { objectKey } = (await pendingReservations.get(file.name)) ?? file;
  if (objectKey) await client.call(api.cancelUpload, { params: { objectKey } });
}
