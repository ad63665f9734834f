import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { TestClient } from "@moonthread/backend/test/support/TestClient";
import { api, type Message, type User } from "@moonthread/core";

import type { SocketTimeouts } from "@/api/SocketClient";
import type { FileTransfer } from "@/services/account/Account";
import { startAccountSync } from "@/services/account/accountSync";
import { openAccount, type AccountHandle } from "@/services/account/openAccount";
import { getChatReplica } from "@/services/chat/ChatReplica";
import { startChatSync } from "@/services/chat/chatSync";
import { chatOperations } from "@/services/chat/operations";
import { selectOutboxEntries } from "@/store/store";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { FaultyNetwork } from "./FaultyNetwork";

const SOCKET_TIMEOUTS = { responseMs: 10_000, pingIntervalMs: 20_000, minReconnectMs: 10, maxReconnectMs: 200 };

/** An upload that never completes. */
const STALLED_FILE_TRANSFER: FileTransfer = {
  uploadFile: (_account, _file, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(signal.reason))),
  releaseFile: () => Promise.resolve(),
  deleteAllFiles: () => Promise.resolve(),
};

/** The app's own account, outbox and chat sync, with no screen, against a real server. */
export class HeadlessDevice {
  readonly network: FaultyNetwork;
  readonly notices: string[] = [];
  /** The newest copy of every message that the sync has reported, by `seq`. The app itself keeps only the latest. */
  readonly receivedMessages = new Map<number, Message>();
  isTokenRefused = false;
  private storedItems = new Map<string, string>();
  private handle!: AccountHandle;
  private stopServices!: Cleanup;

  private constructor(
    serverUrl: string,
    private readonly token: string,
    private readonly user: User,
    private readonly socketTimeouts: SocketTimeouts,
  ) {
    this.network = new FaultyNetwork(serverUrl);
  }

  static async start(
    { serverUrl, token = "" }: Pick<TestClient, "serverUrl" | "token">,
    timeouts?: Partial<SocketTimeouts>,
  ) {
    const user = await new TestClient(serverUrl, token).call(api.getMe);
    const device = new HeadlessDevice(serverUrl, token, user, { ...SOCKET_TIMEOUTS, ...timeouts });
    await device.launchApp();
    return device;
  }

  get account() {
    return this.handle.account;
  }

  get chatState() {
    return getChatReplica(this.account).state.getValue();
  }

  get outboxEntries() {
    return selectOutboxEntries(this.account.store.getState());
  }

  listTexts() {
    return this.chatState?.recent.messages.map((message) => message.text);
  }

  /** Simulates a force quit: the new launch sees only what was in storage, and the old one gets no final write. */
  async restartApp() {
    await setImmediate();
    const survivingItems = new Map(this.storedItems);
    await this.stop();
    this.storedItems = survivingItems;
    await this.launchApp();
  }

  async stop() {
    this.stopServices();
    await this.handle.close();
  }

  private async launchApp() {
    const { storedItems } = this;
    this.handle = await openAccount({
      user: this.user,
      network: this.network,
      socketTimeouts: this.socketTimeouts,
      credentials: { token: this.token, onRefused: () => (this.isTokenRefused = true) },
      showNotice: (notice) => this.notices.push(notice),
      outbox: {
        operations: chatOperations,
        fileTransfer: STALLED_FILE_TRANSFER,
        createClientId: () => randomUUID(),
        retryDelayMs: 10,
      },
      storage: {
        getItem: async (key) => storedItems.get(key) ?? null,
        setItem: async (key, value) => void storedItems.set(key, value),
        removeItem: async (key) => void storedItems.delete(key),
      },
    });
    const replica = getChatReplica(this.account);
    this.stopServices = combineCleanups(
      startAccountSync(this.account),
      startChatSync(this.account),
      replica.onMessages((messages) => this.recordMessages(messages)),
      replica.generation.subscribe(() => this.recordMessages(this.chatState?.recent.messages ?? [])),
    );
    this.account.socket.connect();
  }

  private recordMessages(messages: Message[]) {
    for (const message of messages) {
      if (message.rev > (this.receivedMessages.get(message.seq)?.rev ?? 0))
        this.receivedMessages.set(message.seq, message);
    }
  }
}
