import { api, ApiError, DAY_MS, MEBIBYTE, SECOND_MS } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";
import { Linking } from "react-native";

import { NetworkError } from "@/api/errors";
import type { Account } from "@/services/account/Account";
import { writeDraft } from "@/services/account/drafts";
import { openAccount, type AccountHandle } from "@/services/account/openAccount";
import { confirmAction } from "@/services/dialogs";
import { fileTransfer } from "@/services/media/fileTransfer";
import type { LocalFile } from "@/services/media/LocalFile";
import { deleteLocalFile, findLocalFileUri, listLocalFileNames } from "@/services/media/localFileStore";
import { startMediaSync } from "@/services/media/mediaSync";
import { findDateTaken } from "@/services/media/picking/exifDates";
import type { PickRequest } from "@/services/media/picking/PickedAsset";
import { takePendingAssets } from "@/services/media/picking/systemPicker";
import { pickMedia } from "@/services/media/pickMedia";
import { saveToDevice } from "@/services/media/saveToDevice";
import { getUploadProgress } from "@/services/media/upload/uploadProgress";
import { registerToastPresenter, showToast } from "@/services/toasts";
import { createClientId } from "@/utils/clientId";

import { createCacheFile } from "../support/fakeMedia/cacheFiles";
import { wakeLockTags } from "../support/fakeMedia/fakeKeepAwake";
import { createMediaRef, FakeUploadServer } from "../support/fakeMedia/FakeUploadServer";
import { createImageAsset, createVideoAsset, selectAssets } from "../support/fakeMedia/pickedAssets";
import { InMemoryServer } from "../support/InMemoryServer";
import { createUuid, PAIRED_USER, PARTNER } from "../support/records";

jest.mock("@/services/dialogs");
jest.mock("@/services/toasts", () => ({ ...jest.requireActual("@/services/toasts"), showToast: jest.fn() }));

const PART_SIZE_BYTES = 40;
const THREE_PARTS = ["a".repeat(40), "b".repeat(40), "c".repeat(20)];
const CHAT_REQUEST: PickRequest = { source: "library", purpose: "chat", kinds: ["image", "video"], maxCount: 9 };

let server: InMemoryServer;
let uploads: FakeUploadServer;
let handle: AccountHandle;
let account: Account;

beforeEach(async () => {
  jest.clearAllMocks();
  wakeLockTags.clear();
  server = new InMemoryServer();
  uploads = new FakeUploadServer(server, PART_SIZE_BYTES);
  handle = await openAccount({
    user: PAIRED_USER,
    credentials: { token: "test-token", onRefused: jest.fn() },
    network: server.network,
    storage: AsyncStorage,
    outbox: { operations: [], fileTransfer, createClientId },
    showNotice: jest.fn(),
  });
  account = handle.account;
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.useRealTimers();
  await handle.close();
  await handle.deleteUnsentData();
});

function pickAssets(assets: ImagePicker.ImagePickerAsset[], request: Partial<PickRequest> = {}) {
  selectAssets(assets);
  return pickMedia(account, { ...CHAT_REQUEST, ...request });
}

async function pickThreePartVideo() {
  const [video] = await pickAssets([createVideoAsset({ uri: createCacheFile("mp4", THREE_PARTS.join("")) })]);
  return video;
}

/** Updates `file` in place, as the outbox updates its stored entry. */
function uploadFile(file: LocalFile, signal = new AbortController().signal) {
  return fileTransfer.uploadFile(account, { ...file }, { signal, saveFile: (saved) => Object.assign(file, saved) });
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
}

const getLastToast = () => jest.mocked(showToast).mock.lastCall?.[0];
const listReceivedTargets = () => uploads.receivedBodies.map((body) => body.target);

describe("picking", () => {
  test("an album asks the picker for originals, with no conversion or length limit", async () => {
    await pickAssets([], { purpose: "album", maxCount: 500 });
    expect(jest.mocked(ImagePicker.launchImageLibraryAsync).mock.lastCall[0]).toEqual({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      orderedSelection: false,
      selectionLimit: 0,
      quality: 1,
      exif: true,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
      videoMaxDuration: 0,
      shouldDownloadFromNetwork: true,
    });
  });

  test("an album photo is uploaded byte for byte", async () => {
    const asset = createImageAsset();
    const originalContent = new File(asset.uri).textSync();
    const [file] = await pickAssets([asset], { purpose: "album" });
    await uploadFile(file);
    expect(uploads.receivedBodies).toMatchObject([{ target: "file", content: originalContent }]);
  });

  test("chat asks the picker for formats that every platform plays", async () => {
    await pickAssets([]);
    expect(jest.mocked(ImagePicker.launchImageLibraryAsync).mock.lastCall[0]).toMatchObject({
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
  });

  test.each([
    ["a 12 MP chat photo", "chat", "image/jpeg", [4032, 3024], [2048, 1536], "jpg"],
    ["a small chat photo", "chat", "image/jpeg", [600, 800], [600, 800], "jpg"],
    ["a long screenshot", "chat", "image/png", [1080, 12000], [1080, 12000], "png"],
    ["a panorama", "memory", "image/heic", [16000, 4000], [4320, 1080], "jpg"],
    ["an animation", "chat", "image/gif", [3000, 3000], [3000, 3000], "gif"],
    ["an avatar", "avatar", "image/jpeg", [4032, 3024], [640, 640], "jpg"],
  ] as const)(
    "%s is stored at its intended size and format",
    async (_name, purpose, mimeType, [width, height], expectedSize, extension) => {
      const [file] = await pickAssets([createImageAsset({ width, height, mimeType })], { purpose });
      expect([file.width, file.height]).toEqual(expectedSize);
      expect(Paths.extname(file.name)).toBe(`.${extension}`);
    },
  );

  test("a picked file moves from the cache to the user's own document directory", async () => {
    const asset = createVideoAsset({ fileSize: 999_999 });
    const [file] = await pickAssets([asset]);
    const storedFile = new File(await findLocalFileUri(account.userId, file.name));
    expect(storedFile.uri).toContain(Paths.document.uri);
    expect(file.sizeBytes).toBe(storedFile.size);
    expect(new File(asset.uri).exists).toBe(false);
    expect(await listLocalFileNames(PARTNER.id)).toEqual([]);
  });

  test("an original that the picker did not copy is never moved or deleted", async () => {
    const original = new File("content://documents/original.jpg");
    original.create({ intermediates: true });
    original.write("original");
    expect(await pickAssets([{ uri: original.uri, type: null, width: 0, height: 0 }], { purpose: "album" })).toEqual(
      [],
    );
    expect(original.exists).toBe(true);
  });

  test("the date taken survives resizing", async () => {
    const [file] = await pickAssets([createImageAsset({ exif: { DateTimeOriginal: "2024:02:14 23:30:00" } })]);
    expect(new Date(file.takenAt)).toEqual(new Date(2024, 1, 14, 23, 30));
  });

  test("the earliest valid EXIF date is the date taken", () => {
    const takenAt = findDateTaken(
      "0000:00:00 00:00:00\0 2025:03:01 10:00:00\0 2024:02:14 08:00:00\0 2020:13:45 00:00:00",
    );
    expect(new Date(takenAt)).toEqual(new Date(2024, 1, 14, 8));
  });

  test("a rotated video gets a poster, its displayed size and its duration in seconds", async () => {
    const [file] = await pickAssets([createVideoAsset({ width: 640, height: 360, duration: 3000 })]);
    expect(file).toMatchObject({ kind: "video", width: 360, height: 640, durationSec: 3 });
    expect(await listLocalFileNames(account.userId)).toContain(file.posterName);
  });

  test("a damaged photo is refused by name and stops no other", async () => {
    const damagedAsset = createImageAsset({ uri: createCacheFile("jpg", "not an image"), fileName: "broken.jpg" });
    expect(await pickAssets([createImageAsset(), damagedAsset, createImageAsset()])).toHaveLength(2);
    expect(getLastToast()).toBe("broken.jpg is damaged or isn't a photo that Moonthread can open.");
  });

  test.each([
    ["memory", 60_400, 1],
    ["memory", 61_500, 0],
    ["chat", 61_500, 1],
  ] as const)("a %s pick of a %i ms video yields %i files", async (purpose, duration, expectedCount) => {
    expect(await pickAssets([createVideoAsset({ duration })], { purpose })).toHaveLength(expectedCount);
  });

  test("a chat video over 200 MB is refused", async () => {
    const asset = createVideoAsset();
    const sizeGetter = jest.spyOn(File.prototype, "size", "get").mockReturnValue(200 * MEBIBYTE + 1);
    const files = await pickAssets([asset]);
    sizeGetter.mockRestore();
    expect(files).toEqual([]);
    expect(getLastToast()).toBe("clip.mp4 is too large. The limit here is 200 MB.");
  });

  test("files beyond the count are left out when the picker ignores its limit", async () => {
    expect(await pickAssets(Array.from({ length: 11 }, () => createImageAsset()))).toHaveLength(9);
    expect(getLastToast()).toBe("photo.jpg was left out. There's only room for 9. 1 other file was left out too.");
  });

  test("a memory never gets photos and a video together", async () => {
    const files = await pickAssets([createImageAsset(), createVideoAsset(), createImageAsset()], { purpose: "memory" });
    expect(files.map((file) => file.kind)).toEqual(["image", "image"]);
  });

  test("a refused camera permission is explained, with a link to settings", async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
    jest.mocked(confirmAction).mockResolvedValueOnce(true);
    await pickMedia(account, { ...CHAT_REQUEST, source: "camera" });
    expect(confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: "Camera access is off" }));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("chat asks the picker for the order in which the photos were selected", async () => {
    await pickAssets([]);
    expect(jest.mocked(ImagePicker.launchImageLibraryAsync).mock.lastCall[0].orderedSelection).toBe(true);
  });

  test("a toast is shown until a slow picker returns", async () => {
    let toast;
    const unregisterPresenter = registerToastPresenter((updateToast) => (toast = updateToast(toast)));
    let resolvePicker;
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
    const pendingFiles = pickMedia(account, CHAT_REQUEST);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(toast.text1).toBe("Loading from your library…");

    resolvePicker({ canceled: false, assets: [createVideoAsset()] });
    await pendingFiles;
    expect(toast).toBeUndefined();
    unregisterPresenter();
  });

  test("a result that outlived the app goes only to the album that asked for it", async () => {
    const request: PickRequest = { ...CHAT_REQUEST, purpose: "album", targetId: "private-album" };
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockReturnValueOnce(new Promise(() => undefined));
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValueOnce({ canceled: false, assets: [createImageAsset()] });
    void pickMedia(account, request);
    await jest.advanceTimersByTimeAsync(0);

    expect(await takePendingAssets(account.userId, { ...request, targetId: "public-album" })).toEqual([]);
    expect(await takePendingAssets(PARTNER.id, request)).toEqual([]);
    expect(await takePendingAssets(account.userId, request)).toHaveLength(1);
  });

  test("the launch clean-up deletes only old files that nothing names", async () => {
    const [draftVideo] = await pickAssets([createVideoAsset(), createImageAsset()]);
    writeDraft(account, "memory", { files: [draftVideo] });
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    const [recentFile] = await pickAssets([createImageAsset()]);

    startMediaSync(account);
    await jest.advanceTimersByTimeAsync(0);
    const expectedNames = [draftVideo.name, draftVideo.posterName, recentFile.name];
    expect(new Set(await listLocalFileNames(account.userId))).toEqual(new Set(expectedNames));
  });
});

describe("uploading", () => {
  async function uploadUntilDisconnection(file: LocalFile) {
    uploads.interceptPut = (target) =>
      target === "parts/1" ? Promise.reject(new Error("connection reset")) : undefined;
    await expect(uploadFile(file)).rejects.toBeInstanceOf(NetworkError);
    uploads.interceptPut = () => undefined;
  }

  test("a large video goes up as its poster and its parts, and is then completed", async () => {
    const objectKey = await uploadFile(await pickThreePartVideo());
    expect(listReceivedTargets()).toEqual(["poster", "parts/0", "parts/1", "parts/2"]);
    expect(uploads.receivedBodies.slice(1).map((body) => body.content)).toEqual(THREE_PARTS);
    expect(server.listRequests(api.completeUpload)).toMatchObject([{ params: { objectKey } }]);
  });

  test("a recording's waveform goes with its reservation, because the server cannot decode AAC", async () => {
    const [file] = await pickAssets([createImageAsset()]);
    await uploadFile({ ...file, kind: "audio", waveform: [0.25, 1] });
    expect(server.listRequests(api.createUpload)).toMatchObject([{ body: { waveform: [0.25, 1] } }]);
  });

  test("a disconnected upload resumes without repeating a part", async () => {
    const video = await pickThreePartVideo();
    await uploadUntilDisconnection(video);
    expect(getUploadProgress([video])).toBe(0.4);

    await uploadFile(video);
    expect(listReceivedTargets()).toEqual(["poster", "parts/0", "parts/1", "parts/2"]);
    expect(getUploadProgress([video])).toBe(1);
  });

  test("a disconnected upload leaves no part in the cache", async () => {
    await uploadUntilDisconnection(await pickThreePartVideo());
    expect(Paths.cache.list().filter((file) => file.name.startsWith("upload-part"))).toEqual([]);
  });

  test("an expired reservation is replaced, and the whole file is sent again", async () => {
    const video = await pickThreePartVideo();
    await uploadUntilDisconnection(video);
    uploads.reservations.clear();

    const objectKey = await uploadFile(video);
    expect(uploads.receivedBodies.filter((body) => body.objectKey === objectKey)).toHaveLength(4);
  });

  test("an upload with no progress for 30 seconds fails instead of waiting", async () => {
    const [file] = await pickAssets([createImageAsset()]);
    uploads.interceptPut = (_target, { signal }) => rejectOnAbort(signal);
    const outcome = uploadFile(file).catch((error) => error);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(await outcome).toBeInstanceOf(NetworkError);
  });

  test("a slow upload that keeps making progress does not time out", async () => {
    const [file] = await pickAssets([createImageAsset()]);
    uploads.interceptPut = async (_target, { signal, onProgress }) => {
      for (let bytesSent = 1; bytesSent <= 10; bytesSent++) {
        jest.advanceTimersByTime(20 * SECOND_MS);
        onProgress({ bytesSent, totalBytes: 10 });
      }
      return { status: signal.aborted ? 499 : 200, body: "", headers: {} };
    };
    await expect(uploadFile(file)).resolves.toEqual(expect.any(String));
  });

  test("the server's refusal keeps its message", async () => {
    const [file] = await pickAssets([createImageAsset()]);
    const error = { code: "unsupported_media", message: "That file is damaged." };
    uploads.interceptPut = async () => ({ status: 415, body: JSON.stringify({ error }), headers: {} });
    await expect(uploadFile(file)).rejects.toMatchObject(error);
  });

  test("the screen timeout is disabled until an upload ends", async () => {
    const options = { signal: new AbortController().signal, saveFile: jest.fn() };
    const upload = fileTransfer.uploadFile(account, await pickThreePartVideo(), options);
    expect(wakeLockTags.size).toBe(1);
    await upload;
    expect(wakeLockTags.size).toBe(0);
  });

  test("a file that is missing from the device is a refusal, which the outbox does not retry", async () => {
    const [file] = await pickAssets([createImageAsset()]);
    await deleteLocalFile(account.userId, file.name);
    await expect(uploadFile(file)).rejects.toBeInstanceOf(ApiError);
  });

  test("cancelling frees the reservation and deletes the video with its poster", async () => {
    const video = await pickThreePartVideo();
    await uploadUntilDisconnection(video);
    await fileTransfer.releaseFile(account, video, "cancelled");
    expect(uploads.reservations.size).toBe(0);
    expect(await listLocalFileNames(account.userId)).toEqual([]);
  });

  test("a chat photo does not wait for 200 album photos", async () => {
    const albumAssets = Array.from({ length: 200 }, () => createImageAsset({ uri: createCacheFile("jpg", "album") }));
    const albumFiles = await pickAssets(albumAssets, { purpose: "album", maxCount: 200 });
    const [chatFile] = await pickAssets([createImageAsset()]);
    uploads.interceptPut = (_target, { signal }, content) => (content === "album" ? rejectOnAbort(signal) : undefined);
    const albumController = new AbortController();
    const albumUploads = Promise.allSettled(albumFiles.map((file) => uploadFile(file, albumController.signal)));

    await uploadFile(chatFile);
    albumController.abort();
    await albumUploads;
    expect(uploads.receivedBodies).toMatchObject([{ objectKey: chatFile.objectKey }]);
    expect(server.listRequests(api.createUpload)).toHaveLength(3);
  });
});

describe("saving", () => {
  const items = [1, 2, 3].map((index) => createMediaRef({ objectKey: createUuid(index) }));

  test("each original is added to the library with write-only permission, and a failure stops no other", async () => {
    server.setHandler(api.getMediaLink, ({ params, query }) => {
      if (params.objectKey === items[1].objectKey) throw new ApiError("not_found", "This isn't available any more.");
      return { url: `https://moonthread.test/files/${query.variant}.heic`, expiresAt: items[0].expiresAt };
    });
    await saveToDevice(account, items);
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
    const savedNames = jest.mocked(MediaLibrary.Asset.create).mock.calls.map(([uri]) => Paths.basename(uri));
    expect(savedNames).toEqual(["original.heic", "original.heic"]);
    expect(getLastToast()).toBe("1 of 3 couldn't be saved. This isn't available any more.");
  });

  test("a refused permission is explained and nothing is downloaded", async () => {
    jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
    await saveToDevice(account, items);
    expect(confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: "Photos access is off" }));
    expect(server.listRequests(api.getMediaLink)).toEqual([]);
  });
});
