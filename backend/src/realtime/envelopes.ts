/** PostgreSQL rejects a NOTIFY payload of 8,000 bytes or more; the remainder is for the envelope. */
export const MAX_BATCH_BYTES = 7800;

type BusEvent = [topicName: string, payload: unknown];

function buildEnvelopePrefix(processId: string): string {
  return `{"origin":"${processId}"`;
}

/** Groups serialized `events` into as few NOTIFY payloads as their order allows. */
export function packEnvelopes(processId: string, events: string[]): string[] {
  const batches: string[][] = [];
  let batch: string[] = [];
  let batchBytes = Infinity;
  for (const event of events) {
    const eventBytes = Buffer.byteLength(event) + 1;
    if (batchBytes + eventBytes > MAX_BATCH_BYTES) {
      batch = [];
      batchBytes = 0;
      batches.push(batch);
    }
    batch.push(event);
    batchBytes += eventBytes;
  }
  return batches.map((batchEvents) => `${buildEnvelopePrefix(processId)},"events":[${batchEvents.join()}]}`);
}

/** PostgreSQL also notifies the publisher, so an envelope from `ownProcessId` is dropped unparsed. */
export function unpackEnvelope(ownProcessId: string, envelope: string): BusEvent[] {
  if (envelope.startsWith(buildEnvelopePrefix(ownProcessId))) return [];
  return (JSON.parse(envelope) as { events: BusEvent[] }).events;
}
