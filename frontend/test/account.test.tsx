import { api, GIBIBYTE, MEBIBYTE } from "@moonthread/core/base";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { pressButton, pressModalButton } from "./support/actions";
import { InMemoryServer } from "./support/InMemoryServer";
import { createUuid, PAIRED_USER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

const EMPTY_ARCHIVE = "PK\x05\x06".padEnd(22, "\0");

/** Starts an export, and returns the native download for the test to drive. */
async function startExport(estimatedBytes = 10 * MEBIBYTE) {
  let download;
  jest.mocked(shareAsync).mockClear();
  jest.spyOn(File, "createDownloadTask").mockImplementation((_url, file, options) => {
    const downloadAsync = () => new Promise((resolve) => (download = { file, ...options, resolve }));
    return { downloadAsync } as never;
  });
  const itemCounts = { memories: 3, anniversaries: 1, chats: 200, albums: 4, assistant: 0 };
  const link = { id: createUuid(9), url: "https://moonthread.test/link", fileName: "export.zip", expiresAt: "" };
  const server = new InMemoryServer()
    .setHandler(api.getExportSummary, () => ({ itemCounts, fileCount: 4, estimatedBytes }))
    .setHandler(api.createExportLink, () => link);
  await renderApp("/me/export", { server });
  await screen.findByText("Yours to keep");
  await pressButton("Download export");
  return download;
}

async function finishDownload(download, content: string) {
  download.file.write(content);
  download.resolve(download.file);
  await advanceTime(10);
}

async function signInToDelete(user = PAIRED_USER) {
  const server = new InMemoryServer()
    .setHandler(api.requestEmailCode, () => undefined)
    .setHandler(api.verifyEmailCode, () => ({ token: "fresh-token", user }))
    .setHandler(api.deleteMe, () => undefined);
  const app = await renderApp("/me/delete", { server });
  await pressButton("Continue to delete");
  await pressButton("Send me a code");
  fireEvent.changeText(screen.getByLabelText("Sign-in code"), "123456");
  await advanceTime(10);
  return app;
}

test("storage shows the total and each category", async () => {
  const bytesByCategory = { albums: 2 * GIBIBYTE, memories: 0, chat: 512 * MEBIBYTE, bin: 0, other: 0 };
  const usage = { usedBytes: 2.5 * GIBIBYTE, quotaBytes: 50 * GIBIBYTE, bytesByCategory, largestFiles: [] };
  await renderApp("/me/storage", { server: new InMemoryServer().setHandler(api.getStorageUsage, () => usage) });
  for (const text of ["2.5 GB", "of 50 GB · 5% full", "2 GB", "512 MB"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("an export shows its progress, then opens the share sheet with the file", async () => {
  const download = await startExport();
  act(() => download.onProgress({ bytesWritten: 4 * MEBIBYTE, totalBytes: -1 }));
  expect(screen.getByText("4 MB of about 10 MB")).toBeOnTheScreen();
  await finishDownload(download, EMPTY_ARCHIVE);
  expect(shareAsync).toHaveBeenCalledWith(download.file.uri, expect.objectContaining({ mimeType: "application/zip" }));
});

test("a truncated export is deleted and reported", async () => {
  const download = await startExport();
  await finishDownload(download, "PK\x03\x04".padEnd(100, "\0"));
  expect(screen.getByText(/The export didn't finish/)).toBeOnTheScreen();
  expect(download.file.exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("cancelling an export aborts its download", async () => {
  const download = await startExport();
  await pressButton("Cancel");
  expect(download.signal.aborted).toBe(true);
});

test("an export that does not fit on the phone is refused before it starts", async () => {
  expect(await startExport(40 * GIBIBYTE)).toBeUndefined();
  expect(screen.getByText(/needs about 40 GB free/)).toBeOnTheScreen();
});

test("a fresh sign-in and a confirmation delete the account", async () => {
  const { server, getPathname } = await signInToDelete();
  await pressModalButton("Delete forever");
  expect(server.listRequests(api.deleteMe)).toHaveLength(1);
  expect(getPathname()).toBe("/sign-in");
});

test("keeping the account revokes the fresh session", async () => {
  const { server } = await signInToDelete();
  await pressModalButton("Keep my account");
  expect(server.listRequests(api.deleteMe)).toEqual([]);
  expect(server.listRequests(api.signOut)).toHaveLength(1);
});

test("a sign-in to another account deletes nothing", async () => {
  const { server } = await signInToDelete({ ...PAIRED_USER, id: createUuid(99) });
  expect(screen.getByText(/That sign-in is for another account/)).toBeOnTheScreen();
  expect(server.listRequests(api.deleteMe)).toEqual([]);
});
