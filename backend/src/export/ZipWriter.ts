import { PassThrough, Readable } from "node:stream";
import { finished } from "node:stream/promises";

import { ZipFile } from "yazl";

type EntryContent = string | Buffer | AsyncIterable<string | Buffer>;

function createEntryStream(content: EntryContent, signal: AbortSignal): Readable {
  // `Readable.from([content])` would keep `content` in memory until a major GC.
  if (typeof content === "string" || Buffer.isBuffer(content)) return new PassThrough({ signal }).end(content);
  return Readable.from(content, { objectMode: false, signal });
}

/** Writes a ZIP archive one entry at a time, at the speed of whoever reads `output`. yazl switches to ZIP64 as needed. */
export class ZipWriter {
  readonly output = new PassThrough();
  private readonly zipFile = new ZipFile();
  private readonly closeController = new AbortController();
  private readonly pendingStreams: Readable[] = [];
  /** yazl keeps every entry's callback until the end, so a callback that captured its stream would retain the content. */
  private readonly takeNextStream = (callback: (error: null, stream: Readable) => void): void =>
    callback(null, this.pendingStreams.shift() as Readable);

  constructor(private readonly modifiedAt: Date) {
    this.zipFile.outputStream.pipe(this.output);
    this.zipFile.on("error", (error: Error) => this.output.destroy(error));
    this.output.once("close", () => this.closeController.abort());
  }

  /** Resolves once `content` is consumed. Rejects when reading it fails, or when `output` is destroyed. */
  async addEntry(path: string, content: EntryContent, { compress = true } = {}): Promise<void> {
    const { signal } = this.closeController;
    signal.throwIfAborted();
    const stream = createEntryStream(content, signal);
    this.pendingStreams.push(stream);
    this.zipFile.addReadStreamLazy(path, { compress, mtime: this.modifiedAt }, this.takeNextStream);
    await finished(stream);
  }

  /** Appends the central directory. An archive without one does not open, so a failed export can't pass as whole. */
  finishArchive(): void {
    this.zipFile.end();
  }
}
