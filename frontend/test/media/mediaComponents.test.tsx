// Installs the Reanimated mock, which has to precede the components.
import "expo-router/testing-library";

import { api, SECOND_MS, type MediaRef } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { MediaViewer } from "@/components/media/MediaViewer";
import { UploadOverlay } from "@/components/media/UploadOverlay";
import { VoicePlayer } from "@/components/voice/VoicePlayer";
import { VoiceRecorderButton } from "@/components/voice/VoiceRecorderButton";
import { VoiceRecordingBar } from "@/components/voice/VoiceRecordingBar";
import { useVoiceRecorder } from "@/hooks/media/useVoiceRecorder";
import type { LocalFile } from "@/services/media/LocalFile";
import { reportSentBytes } from "@/services/media/upload/uploadProgress";
import { preparePlayback } from "@/services/voice/audioSession";
import { ObservableValue } from "@/utils/ObservableValue";

import { createChatServer } from "../support/chatServer";
import * as fakeAudio from "../support/fakeMedia/fakeAudio";
import { wakeLockTags } from "../support/fakeMedia/fakeKeepAwake";
import { createMediaRef, FakeUploadServer } from "../support/fakeMedia/FakeUploadServer";
import { videoPlayers } from "../support/fakeMedia/fakeVideo";
import { createImageAsset, selectAssets } from "../support/fakeMedia/pickedAssets";
import { InMemoryServer } from "../support/InMemoryServer";
import { createUuid, PAIRED_USER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

const RENEWED_LINK = { url: "https://moonthread.test/renewed", expiresAt: "2999-06-01T00:00:00.000Z" };

// The component under test replaces one screen, so it runs inside the app's real session, router and dialogs.
const mockContent = new ObservableValue<ReactNode>(null);
jest.mock("@/components/pairing/PairScreen", () => ({
  PairScreen: () => jest.requireActual("react").useSyncExternalStore(mockContent.subscribe, mockContent.getValue),
}));

async function renderContent(content: ReactNode) {
  mockContent.setValue(content);
  return renderApp("/pair", { server: new InMemoryServer().setHandler(api.getMediaLink, () => RENEWED_LINK) });
}

async function replaceContent(content: ReactNode) {
  act(() => mockContent.setValue(content));
  await advanceTime(100);
}

async function pressButton(name: string, index = 0) {
  fireEvent.press(screen.getAllByRole("button", { name })[index]);
  await advanceTime(100);
}

/** The test renderer does not report a modal's dismissal, which iOS waits for. */
async function answerDialog(buttonName: string) {
  const [modal] = screen.UNSAFE_getAllByProps({ visible: true, transparent: true });
  await pressButton(buttonName);
  await act(async () => modal.props.onDismiss());
  await advanceTime(100);
}

beforeEach(() => {
  jest.clearAllMocks();
  fakeAudio.audioPlayers.length = 0;
  focusManager.setFocused(true);
});

describe("a tile", () => {
  const photo = createMediaRef({ thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI" });
  const getImage = () => screen.UNSAFE_getByType(Image);

  async function failImageLoad() {
    act(() => getImage().props.onError());
    await advanceTime(10);
  }

  test("keeps its link and cache key when a refetch brings a new link", async () => {
    await renderContent(<MediaTile media={photo} />);
    await replaceContent(<MediaTile media={{ ...photo, ...RENEWED_LINK, thumbnailUrl: RENEWED_LINK.url }} />);
    expect(getImage().props.source).toEqual({ uri: photo.thumbnailUrl, cacheKey: `${photo.objectKey}/thumbnail` });
  });

  test("requests a new link once when its link fails", async () => {
    const { server } = await renderContent(<MediaTile media={photo} compact />);
    await failImageLoad();
    expect(getImage().props.source.uri).toBe(RENEWED_LINK.url);
    await failImageLoad();
    expect(server.listRequests(api.getMediaLink)).toMatchObject([{ query: { variant: "tile" } }]);
  });

  test("shows the progress of its upload", async () => {
    const file: LocalFile = { name: "1-a.jpg", kind: "image", purpose: "chat", sizeBytes: 300 };
    await renderContent(<UploadOverlay files={[file]} onCancel={jest.fn()} />);
    act(() => reportSentBytes(file, 201));
    expect(screen.getByText("67%")).toBeOnTheScreen();
  });
});

describe("the viewer", () => {
  const photos = [1, 2, 3].map((index) => createMediaRef({ objectKey: createUuid(index) }));
  const video = createMediaRef({ kind: "video", durationSec: 20 });
  const createViewer = (items: MediaRef[], index: number) => (
    <MediaViewer items={items} index={index} onClose={jest.fn()} />
  );

  async function emitVideoEvent(eventName: string, event: object) {
    act(() => videoPlayers.at(-1).emit(eventName, event));
    await advanceTime(10);
  }

  test("stays on the same photo when another is added before it", async () => {
    await renderContent(createViewer(photos.slice(1), 0));
    await screen.findByText("1 of 2");
    await replaceContent(createViewer(photos, 0));
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test("moves back when its last photo is deleted", async () => {
    await renderContent(createViewer(photos, 2));
    await screen.findByText("3 of 3");
    await replaceContent(createViewer(photos.slice(0, 2), 2));
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("streams a video, and releases its player on moving to the next item", async () => {
    await renderContent(createViewer([video, photos[0]], 0));
    await screen.findByText("1 of 2");
    await emitVideoEvent("statusChange", { status: "readyToPlay" });
    const player = videoPlayers.at(-1);
    expect(player).toMatchObject({ uri: video.url, playing: true });
    fireEvent(screen.getByText("1 of 2"), "accessibilityAction", { nativeEvent: { actionName: "next" } });
    await advanceTime(100);
    expect(player.isReleased).toBe(true);
  });

  test("resumes a video at its position when its link expires", async () => {
    await renderContent(createViewer([video, photos[0]], 0));
    await screen.findByText("1 of 2");
    await emitVideoEvent("statusChange", { status: "readyToPlay" });
    await emitVideoEvent("timeUpdate", { currentTime: 12 });
    await emitVideoEvent("statusChange", { status: "error" });
    await emitVideoEvent("statusChange", { status: "readyToPlay" });
    expect(videoPlayers.at(-1)).toMatchObject({ uri: RENEWED_LINK.url, currentTime: 12, playing: true });
  });

  test("offers a download when a video fails with a fresh link too", async () => {
    await renderContent(createViewer([video, photos[0]], 0));
    await screen.findByText("1 of 2");
    await emitVideoEvent("statusChange", { status: "error" });
    await emitVideoEvent("statusChange", { status: "error" });
    expect(screen.getByText("This video can't play here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Download" })).toBeOnTheScreen();
  });
});

describe("recording a voice message", () => {
  const handleSend = jest.fn();

  function Composer() {
    const recorder = useVoiceRecorder(handleSend);
    return (
      <>
        {recorder.isActive && <VoiceRecordingBar recorder={recorder} />}
        <VoiceRecorderButton recorder={recorder} />
      </>
    );
  }

  function sendTouchEvent(eventName: string, pageX = 0, pageY = 0) {
    const button = screen.getByRole("button", { name: /^(Record a|Send) voice message$/ });
    fireEvent(button, eventName, { nativeEvent: { pageX, pageY } });
  }

  async function holdButton(durationMs: number) {
    sendTouchEvent("responderGrant");
    await advanceTime(durationMs);
  }

  async function releaseButton() {
    sendTouchEvent("responderRelease");
    await advanceTime(100);
  }

  beforeEach(() => renderContent(<Composer />));

  test("letting go sends it with its duration and waveform", async () => {
    await holdButton(4 * SECOND_MS);
    expect(screen.getByText("0:04")).toBeOnTheScreen();
    await releaseButton();
    expect(handleSend.mock.calls).toMatchObject([[{ kind: "audio", durationSec: 4, waveform: Array(64).fill(1) }]]);
  });

  test("the audio mode returns to playback afterwards", async () => {
    await holdButton(SECOND_MS);
    await releaseButton();
    expect(fakeAudio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      allowsRecording: false,
      playsInSilentMode: true,
    });
  });

  test("only iOS deactivates the audio session afterwards, which resumes other apps' audio", async () => {
    await holdButton(SECOND_MS);
    await releaseButton();
    expect(fakeAudio.setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === "ios" ? [[false]] : []);
  });

  test("the audio session stays active for a playback that interrupts it", async () => {
    await holdButton(SECOND_MS);
    await act(preparePlayback);
    await advanceTime(100);
    expect(screen.getByRole("button", { name: "Send voice message" })).toBeOnTheScreen();
    expect(fakeAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test("the screen timeout is disabled until it ends", async () => {
    await holdButton(SECOND_MS);
    expect(wakeLockTags.size).toBe(1);
    await releaseButton();
    expect(wakeLockTags.size).toBe(0);
  });

  test("under half a second is dropped with a hint", async () => {
    await holdButton(400);
    await releaseButton();
    expect(handleSend).not.toHaveBeenCalled();
    expect(screen.getByText(/Hold to record/)).toBeOnTheScreen();
  });

  test("letting go before the microphone opens leaves it closed", async () => {
    sendTouchEvent("responderGrant");
    await releaseButton();
    expect(fakeAudio.audioRecorders.at(-1)).toMatchObject({ uri: expect.any(String), isRecording: false });
  });

  test("sliding left discards it", async () => {
    await holdButton(2 * SECOND_MS);
    sendTouchEvent("responderMove", -150, 0);
    await releaseButton();
    expect(handleSend).not.toHaveBeenCalled();
    expect(fakeAudio.audioRecorders.at(-1).isRecording).toBe(false);
  });

  test("sliding up locks it until Send is pressed", async () => {
    await holdButton(2 * SECOND_MS);
    sendTouchEvent("responderMove", 0, -100);
    await releaseButton();
    expect(fakeAudio.audioRecorders.at(-1).isRecording).toBe(true);
    await holdButton(0);
    await releaseButton();
    expect(handleSend).toHaveBeenCalledTimes(1);
  });

  test("it stops at 60 seconds and waits for Send", async () => {
    await holdButton(0);
    jest.setSystemTime(Date.now() + 58 * SECOND_MS);
    await advanceTime(3 * SECOND_MS);
    await releaseButton();
    expect(handleSend).not.toHaveBeenCalled();
    await holdButton(0);
    await releaseButton();
    expect(handleSend.mock.calls).toMatchObject([[{ durationSec: 60 }]]);
  });

  test.each([
    ["a call takes the microphone", () => void (fakeAudio.audioRecorders.at(-1).isRecording = false)],
    ["the app leaves the screen", () => focusManager.setFocused(false)],
    ["the system takes the touch", () => sendTouchEvent("responderTerminate")],
  ])("it is kept with Send and Discard when %s, and the next recording works", async (_name, interruptRecording) => {
    await holdButton(8 * SECOND_MS);
    act(interruptRecording);
    await advanceTime(200);
    await releaseButton();
    expect(screen.getByText("0:08")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send voice message" })).toBeOnTheScreen();

    await pressButton("Discard recording");
    await holdButton(2 * SECOND_MS);
    await releaseButton();
    expect(handleSend.mock.calls).toMatchObject([[{ durationSec: 2 }]]);
  });

  test("a recording that failed to stop is not sent", async () => {
    const recorder = fakeAudio.audioRecorders.at(-1);
    jest
      .spyOn(recorder, "stop")
      .mockImplementation(async () => recorder.emit("recordingStatusUpdate", { hasError: true }));
    await holdButton(2 * SECOND_MS);
    await releaseButton();
    expect(handleSend).not.toHaveBeenCalled();
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });

  test("a refused microphone permission leads to settings", async () => {
    fakeAudio.getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    fakeAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await holdButton(100);
    await answerDialog("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("playing voice messages", () => {
  const voices = [1, 2].map((index) =>
    createMediaRef({ objectKey: createUuid(index), kind: "audio", durationSec: 20, waveform: [0.2, 1] }),
  );

  async function emitStatus(status: object) {
    act(() => fakeAudio.audioPlayers.at(-1).emit("playbackStatusUpdate", status));
    await advanceTime(10);
  }

  async function startPlayback() {
    await pressButton("Play voice message");
    await emitStatus({ isLoaded: true });
    await emitStatus({ isLoaded: true, playing: true, currentTime: 1 });
  }

  beforeEach(() =>
    renderContent(voices.map((voice) => <VoicePlayer key={voice.objectKey} media={voice} isOwn={false} />)),
  );

  test("a bubble shows its duration before any native player exists", () => {
    expect(screen.getAllByText("0:20")).toHaveLength(2);
    expect(fakeAudio.audioPlayers).toEqual([]);
  });

  test("starting one stops the other", async () => {
    await pressButton("Play voice message");
    await pressButton("Play voice message");
    expect(fakeAudio.audioPlayers).toMatchObject([
      { uri: voices[0].url, isReleased: true },
      { uri: voices[1].url, isReleased: false, paused: false },
    ]);
  });

  test("Pause pauses the player before releasing it, which resumes other apps' audio", async () => {
    await startPlayback();
    await pressButton("Pause voice message");
    expect(fakeAudio.audioPlayers).toMatchObject([{ paused: true, isReleased: true }]);
  });

  test("a player that another replaces is released without `pause`, which would deactivate their session", async () => {
    await startPlayback();
    await pressButton("Play voice message");
    expect(fakeAudio.audioPlayers[0]).toMatchObject({ paused: false, isReleased: true });
  });

  test("playback starts from a position chosen beforehand", async () => {
    fireEvent(screen.getAllByLabelText("Playback position")[0], "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await pressButton("Play voice message");
    await emitStatus({ isLoaded: true });
    expect(fakeAudio.audioPlayers[0].seekTo).toHaveBeenCalledWith(2);
  });

  test("the speed changes with the pitch corrected", async () => {
    await pressButton("Play voice message");
    await pressButton("Playback speed 1×");
    expect(fakeAudio.audioPlayers[0].setPlaybackRate).toHaveBeenLastCalledWith(1.5, "high");
  });

  test("an expired link is renewed and playback goes on", async () => {
    await pressButton("Play voice message");
    await emitStatus({ error: "HTTP 404" });
    expect(fakeAudio.audioPlayers.at(-1)).toMatchObject({ uri: RENEWED_LINK.url, paused: false });
  });
});

test("a photo whose import ends during a recording stays in the chat's draft when the recording is sent", async () => {
  let resolvePicker;
  jest.mocked(launchImageLibraryAsync).mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
  await renderApp("/chat", { server: createChatServer([]) });
  await pressButton("Add a photo or video");
  await answerDialog("Choose from library");
  const recordButton = screen.getByRole("button", { name: "Record a voice message" });
  fireEvent(recordButton, "responderGrant", { nativeEvent: { pageX: 0, pageY: 0 } });
  resolvePicker({ canceled: false, assets: [createImageAsset()] });
  await advanceTime(SECOND_MS);

  fireEvent(recordButton, "responderRelease");
  await advanceTime(100);
  expect(screen.getByTestId("message")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add a caption")).toBeOnTheScreen();
});

test("a picked avatar is uploaded and saved with the profile", async () => {
  const server = new InMemoryServer().setHandler(api.updateMe, () => PAIRED_USER);
  const uploads = new FakeUploadServer(server);
  await renderApp("/me/profile", { server });
  selectAssets([createImageAsset()]);
  await pressButton("Add a picture");
  await answerDialog("Choose a photo");
  await pressButton("Save");

  const [{ objectKey }] = uploads.receivedBodies;
  expect(server.listRequests(api.updateMe).map((request) => request.body)).toContainEqual({
    nickname: "Mei",
    avatarKey: objectKey,
  });
});
