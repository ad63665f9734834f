import { MessageChannel } from "node:worker_threads";

import { move, transferableSymbol, valueSymbol } from "piscina";

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/** A view of only part of its `ArrayBuffer` shares it with other views, so it is left out. */
export function listOwnedBuffers(views: Uint8Array[]): ArrayBuffer[] {
  return views
    .filter((view) => view.length > 0 && view.length === view.buffer.byteLength)
    .map((view) => view.buffer as ArrayBuffer);
}

/**
 * Frees `memory` now; nothing may still be reading it. Left to the garbage collector, a transfer's buffers cause several
 * full collections a second, each of which stalls chat. Node 20 lacks `ArrayBuffer.prototype.transfer`.
 */
export function releaseMemory(memory: ArrayBufferLike): void {
  closedPort.postMessage(undefined, [memory as ArrayBuffer]);
}

/** Frees the memory of `view`, unless other views may share it. */
export function releaseBuffer(view: Uint8Array): void {
  listOwnedBuffers([view]).forEach(releaseMemory);
}

/** Marks a worker task's `result`, so that the `buffers` in it reach the main thread without a copy. */
export function moveResult(result: unknown, buffers: ArrayBufferLike[]): unknown {
  return move({ [transferableSymbol]: buffers, [valueSymbol]: result } as never);
}
