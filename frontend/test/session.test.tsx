import { api, ApiError, DAY_MS, SECOND_MS, SOCKET_CLOSE_UNAUTHENTICATED } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";

import { readDraft, writeDraft } from "@/services/account/drafts";
import { listLocalFileNames, storeLocalFile } from "@/services/media/localFileStore";
import { SessionManager } from "@/services/session/SessionManager";
import { loadSession, saveSession } from "@/services/session/storedSession";
import { showToast } from "@/services/toasts";

import { CHAT, createMessage } from "./support/chatRecords";
import { createChatServer } from "./support/chatServer";
import { createCacheFile } from "./support/fakeMedia/cacheFiles";
import { RecordingPushService } from "./support/RecordingPushService";
import { createUuid, PAIRED_USER } from "./support/records";

jest.mock("@/services/toasts", () => ({ showToast: jest.fn() }));

const SESSION = { token: "test-token", user: PAIRED_USER };
const OTHER_SESSION = { token: "other-token", user: { ...PAIRED_USER, id: createUuid(8), nickname: "Cleo" } };
const DRAFTS_KEY = `moonthread:${PAIRED_USER.id}:drafts`;

let sessionManager: SessionManager;

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await sessionManager.dispose();
  focusManager.setFocused(undefined);
});

async function openSession() {
  const server = createChatServer();
  const pushService = new RecordingPushService("granted");
  sessionManager = new SessionManager({ network: server.network, pushService });
  await sessionManager.startSession(SESSION);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return { server, pushService, account: sessionManager.state.getValue().account };
}

async function refuseToken(server) {
  server.sockets.at(-1).close(SOCKET_CLOSE_UNAUTHENTICATED);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
}

test("signing out leaves none of the user's records or files on the device", async () => {
  const { account } = await openSession();
  writeDraft(account, "note", "a secret");
  await storeLocalFile(PAIRED_USER.id, `${Date.now()}-photo.jpg`, createCacheFile("jpg"));
  await sessionManager.signOut();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await listLocalFileNames(PAIRED_USER.id)).toEqual([]);
});

test.each([new Error("connection refused"), new ApiError("unavailable", "restarting")])(
  "a sign-out that fails with $message says that the server still lists the device",
  async (error) => {
    const { server } = await openSession();
    server.setHandler(api.signOut, () => Promise.reject(error));
    await sessionManager.signOut();
    expect(await loadSession()).toBeUndefined();
    expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining("stays in your list of devices"));
  },
);

test("a refused token deletes the cache and keeps the drafts for the same user", async () => {
  const { server, account } = await openSession();
  writeDraft(account, "note", "unfinished");
  await refuseToken(server);
  expect(await AsyncStorage.getItem(`moonthread:${PAIRED_USER.id}:cache`)).toBeNull();
  expect(readDraft((await openSession()).account, "note").value).toBe("unfinished");
});

test("a refused token does not delete a session that was stored after it", async () => {
  const { server } = await openSession();
  await saveSession(OTHER_SESSION);
  await refuseToken(server);
  expect(await loadSession()).toEqual(OTHER_SESSION);
});

test("a user's record is never stored beside another user's token", async () => {
  const { account } = await openSession();
  await saveSession(OTHER_SESSION);
  account.queryClient.setQueryData(["me"], { ...PAIRED_USER, nickname: "Renamed" });
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(await loadSession()).toEqual(OTHER_SESSION);
});

test("a draft's file survives a launch at which the drafts cannot be read", async () => {
  // redux-persist logs the write that the unreadable value blocks.
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  const fileName = `${Date.now() - 2 * DAY_MS}-photo.jpg`;
  await storeLocalFile(PAIRED_USER.id, fileName, createCacheFile("jpg"));
  await AsyncStorage.setItem(DRAFTS_KEY, `{"truncated": "${fileName}`);
  await openSession();
  expect(await listLocalFileNames(PAIRED_USER.id)).toContain(fileName);
});

test("a message that a background reconnect delivers raises an alert", async () => {
  const { server, pushService } = await openSession();
  focusManager.setFocused(false);
  const message = createMessage(2, { rev: 2, createdAt: new Date().toISOString() });
  const chat = { ...CHAT, rev: 2, lastSeq: 2 };
  server.setHandler(api.listChatChanges, () => ({ chat, items: [message], rev: 2, hasMore: false }));
  server.sockets.at(-1).close();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(pushService.shownAlerts).toMatchObject([{ path: "/chat" }]);
});
