import { api, type CalendarDate, type Message, type MessagePage, type RouteQuery } from "@moonthread/core/base";

import type { ApiClient } from "@/api/ApiClient";
import { ObservableValue } from "@/utils/ObservableValue";

import {
  createWindow,
  HISTORY_PAGE_LIMIT,
  joinWindows,
  mergeMessages,
  trimWindow,
  type MessageWindow,
} from "./messageWindow";

/** The window keeps this many messages on each side of the visible ones, so memory stays level. */
const WINDOW_RADIUS = 200;

/** A place in a chat: a message, or the first message on or after a date. */
export type HistoryTarget = { aroundId: string } | { date: CalendarDate };

export interface HistorySnapshot {
  window: MessageWindow;
  /** Increases when `window` is replaced by an unrelated range. */
  jumpCount: number;
  /** The message that the latest jump selected; null for the end of the chat. */
  anchorId: string | null;
}

/** The part of a chat that a screen displays, paged in both directions. */
export class MessageHistory {
  readonly snapshot: ObservableValue<HistorySnapshot>;
  private visibleSeq: number | undefined;
  /** The page request in progress, and the changes that arrived since it started, which its response may predate. */
  private request: { controller: AbortController; changedMessages: Message[] } | undefined;

  constructor(
    private readonly client: ApiClient,
    private readonly chatId: string,
    window: MessageWindow,
  ) {
    this.snapshot = new ObservableValue<HistorySnapshot>({ window, jumpCount: 0, anchorId: null });
  }

  setVisibleSeq(seq: number): void {
    this.visibleSeq = seq;
  }

  applyMessages(messages: Message[]): void {
    this.request?.changedMessages.push(...messages);
    this.updateWindow(mergeMessages(this.snapshot.getValue().window, messages));
  }

  /** Does nothing while another page is loading, or when there is none in `direction`. */
  async loadPage(direction: "older" | "newer"): Promise<void> {
    const { firstSeq, lastSeq } = this.snapshot.getValue().window;
    const hasPage = direction === "older" ? firstSeq > 1 : lastSeq !== null;
    if (!hasPage || this.request) return;
    const query = direction === "older" ? { beforeSeq: firstSeq } : { afterSeq: lastSeq ?? undefined };
    await this.fetchPage(query, (window) => this.updateWindow(joinWindows(this.snapshot.getValue().window, window)));
  }

  /** Replaces the window with the page around `target`, or with the latest page. */
  jumpTo(target?: HistoryTarget): Promise<void> {
    return this.fetchPage({ ...target }, (window, page) => this.replaceWindow(window, page.anchorId));
  }

  replaceWindow(window: MessageWindow, anchorId: string | null = null): void {
    this.request?.controller.abort();
    this.request = undefined;
    this.visibleSeq = undefined;
    this.snapshot.setValue({ window, anchorId, jumpCount: this.snapshot.getValue().jumpCount + 1 });
  }

  private async fetchPage(
    position: RouteQuery<typeof api.listMessages>,
    applyPage: (window: MessageWindow, page: MessagePage) => void,
  ): Promise<void> {
    this.request?.controller.abort();
    const request = { controller: new AbortController(), changedMessages: [] };
    const { signal } = request.controller;
    this.request = request;
    try {
      const query = { ...position, chatId: this.chatId, limit: HISTORY_PAGE_LIMIT };
      const page = await this.client.call(api.listMessages, { query, signal });
      this.request = undefined;
      applyPage(mergeMessages(createWindow(page), request.changedMessages), page);
    } catch (error) {
      if (signal.aborted) return;
      this.request = undefined;
      throw error;
    }
  }

  private updateWindow(untrimmedWindow: MessageWindow): void {
    const snapshot = this.snapshot.getValue();
    const centerSeq = this.visibleSeq ?? snapshot.window.messages.at(-1)?.seq ?? 0;
    // Trimming during a request would leave a hole between the window and the requested page.
    const window = this.request ? untrimmedWindow : trimWindow(untrimmedWindow, centerSeq, WINDOW_RADIUS);
    if (window !== snapshot.window) this.snapshot.setValue({ ...snapshot, window });
  }
}
