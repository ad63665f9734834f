/** The prompt asks the model to write this when the topic is suicide or self-harm. */
export const HELP_FLAG = "[[SEEK_HELP]]";

/** Removes `HELP_FLAG` from streamed text, wherever the chunk boundaries fall. */
export class HelpFlagFilter {
  hasFoundFlag = false;
  private bufferedText = "";

  /** Returns the text that can be sent. A suffix that may be the start of the flag stays buffered. */
  filterChunk(chunk: string): string {
    const unfilteredText = this.bufferedText + chunk;
    this.hasFoundFlag ||= unfilteredText.includes(HELP_FLAG);
    const text = unfilteredText.replaceAll(HELP_FLAG, "");
    let suffixLength = HELP_FLAG.length - 1;
    while (!text.endsWith(HELP_FLAG.slice(0, suffixLength))) suffixLength--;
    this.bufferedText = HELP_FLAG.slice(0, suffixLength);
    return text.slice(0, text.length - suffixLength);
  }

  getBufferedText(): string {
    return this.bufferedText;
  }
}
