import { api, MAX_CHARACTERS } from "@moonthread/core/base";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import Toast from "react-native-toast-message";

import { showToast } from "@/services/toasts";

import { pressButton, pressModalButton } from "../support/actions";
import { CHAT, createMessage } from "../support/chatRecords";
import { createChatServer } from "../support/chatServer";
import { createMediaRef, FakeUploadServer } from "../support/fakeMedia/FakeUploadServer";
import { createImageAsset, selectAssets } from "../support/fakeMedia/pickedAssets";
import type { InMemoryServer } from "../support/InMemoryServer";
import { COUPLE, createPage, UNPAIRED_USER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

function listSentMessages(server: InMemoryServer) {
  return server.listReceivedFrames().filter((frame) => frame.type === "message.send");
}

function getMessageGestures() {
  const [longPress, swipe] = screen.getByTestId("message").findByType(GestureDetector).props.gesture.toGestureArray();
  return { longPress, swipe };
}

test("a text goes from sending to sent to read, and a late receipt does not move it back", async () => {
  const { server } = await renderApp("/chat", { server: createChatServer() });
  fireEvent.changeText(screen.getByLabelText("Message Jun"), " Good night ");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  expect(screen.getByLabelText("Sending")).toBeOnTheScreen();
  await advanceTime(10);
  expect(screen.getByLabelText("Sent")).toBeOnTheScreen();
  expect(listSentMessages(server)).toMatchObject([{ kind: "text", text: "Good night", coupleId: COUPLE.id }]);

  for (const status of ["read", "delivered"] as const) {
    act(() => server.pushFrame({ type: "message.status", id: "", status, chatId: CHAT.id, seq: 101 }));
    expect(screen.getByLabelText("Read")).toBeOnTheScreen();
  }
});

test("a text over the limit names the limit and cannot be sent", async () => {
  await renderApp("/chat", { server: createChatServer([]) });
  fireEvent.changeText(screen.getByLabelText("Message Jun"), "a".repeat(MAX_CHARACTERS.message + 1));
  expect(screen.getByText("A message can have up to 4,000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a swipe to the right replies to the message", async () => {
  const { server } = await renderApp("/chat", { server: createChatServer() });
  fireGestureHandler(getMessageGestures().swipe, [{ translationX: 20 }, { translationX: 70 }, { state: State.END }]);
  await advanceTime(10);
  expect(screen.getByText("Replying to Jun")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Message Jun"), "Yes");
  await pressButton("Send");
  expect(listSentMessages(server)).toMatchObject([{ replyToId: createMessage(1).id }]);
});

test("a long press opens the reactions, and a refused reaction is rolled back with a notice", async () => {
  await renderApp("/chat", { server: createChatServer() });
  fireGestureHandler(getMessageGestures().longPress);
  await advanceTime(10);
  fireEvent.press(screen.getByRole("button", { name: "React with 😂" }));
  expect(screen.getByLabelText("You reacted 😂")).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText(/Your reaction wasn't saved/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("You reacted 😂")).toBeNull();
});

test("a toast shows at the top of the chat, clear of the newest messages", async () => {
  await renderApp("/chat", { server: createChatServer() });
  const showSpy = jest.spyOn(Toast, "show");
  showToast("Copied");
  await advanceTime(200);
  expect(showSpy).toHaveBeenLastCalledWith(expect.objectContaining({ text1: "Copied", position: "top" }));
});

test("a screen reader can open a photo's menu, which offers an album and a memory but no unsend", async () => {
  const photo = createMessage(1, { kind: "image", text: null, media: createMediaRef() });
  await renderApp("/chat", { server: createChatServer([photo]) });
  fireEvent(screen.getByLabelText("Options for Jun's message: Photo"), "accessibilityAction");
  for (const name of ["Save to album", "Make a memory"]) expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Unsend" })).toBeNull();
});

test("picked photos are uploaded and sent in order, with the caption on the last", async () => {
  const server = createChatServer();
  const uploadServer = new FakeUploadServer(server);
  await renderApp("/chat", { server });
  selectAssets([createImageAsset(), createImageAsset()]);
  await pressButton("Add a photo or video");
  await pressModalButton("Choose from library");
  fireEvent.changeText(await screen.findByLabelText("Add a caption"), "From the ferry");
  await pressButton("Send");

  const [firstKey, secondKey] = uploadServer.reservations.keys();
  expect(listSentMessages(server)).toMatchObject([
    { kind: "image", media: { objectKey: firstKey }, text: null },
    { kind: "image", media: { objectKey: secondKey }, text: "From the ferry" },
  ]);
});

test("sending a voice message keeps a picked photo in the draft", async () => {
  const server = createChatServer();
  new FakeUploadServer(server);
  await renderApp("/chat", { server });
  selectAssets([createImageAsset()]);
  await pressButton("Add a photo or video");
  await pressModalButton("Choose from library");
  fireEvent(screen.getByLabelText("Record a voice message"), "accessibilityAction");
  await advanceTime(3000);
  fireEvent(screen.getByLabelText("Send voice message"), "accessibilityAction");
  await advanceTime(200);

  expect(listSentMessages(server)).toMatchObject([{ kind: "voice" }]);
  expect(screen.getByLabelText("Add a caption")).toBeOnTheScreen();
});

test("a voice message shows its length before the first tap", async () => {
  const voice = createMessage(1, {
    kind: "voice",
    text: null,
    media: createMediaRef({ kind: "audio", durationSec: 4 }),
  });
  await renderApp("/chat", { server: createChatServer([voice]) });
  expect(screen.getByText("0:04")).toBeOnTheScreen();
});

test("a heart for a partner who is away is left in the chat", async () => {
  const { server } = await renderApp("/chat", { server: createChatServer() });
  fireEvent(screen.getByRole("button", { name: "Send Jun a heart" }), "longPress");
  expect(screen.getByText("A heart for Jun")).toBeOnTheScreen();
  await advanceTime(3000);
  expect(listSentMessages(server)).toMatchObject([{ text: "❤️" }]);
});

test("a search result emphasizes the matching part of a word", async () => {
  const server = createChatServer().setHandler(api.searchMessages, () =>
    createPage([createMessage(1, { text: "Dumplings" })]),
  );
  await renderApp("/chat/search", { server });
  fireEvent.changeText(screen.getByLabelText("Search messages"), "PLING");
  expect(await screen.findByText("pling")).toBeOnTheScreen();
});

test("the media grid is grouped by month", async () => {
  const photo = createMessage(1, { kind: "image", text: null, media: createMediaRef() });
  await renderApp("/chat/media", {
    server: createChatServer().setHandler(api.listMediaMessages, () => createPage([photo])),
  });
  expect(await screen.findByText("May 2024")).toBeOnTheScreen();
});

test("an unpaired user is asked to pair, and can read a closed chat but not write in it", async () => {
  const closedChat = { ...CHAT, closedAt: "2024-06-01T00:00:00.000Z", daysLeft: 12 };
  const server = createChatServer(undefined, closedChat).setHandler(api.listClosedChats, () =>
    createPage([closedChat]),
  );
  await renderApp("/chat", { server, user: UNPAIRED_USER });
  expect(screen.getByText("Pair with your partner to chat")).toBeOnTheScreen();
  await pressButton(/Chat with Jun/);
  expect(await screen.findByText("message 1")).toBeOnTheScreen();
  expect(screen.getByText("12 days left")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message Jun")).toBeNull();
});

test("closing the preview of a photo from the camera asks before discarding it", async () => {
  await renderApp("/chat", { server: createChatServer() });
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: false, assets: [createImageAsset()] });
  await pressButton("Add a photo or video");
  await pressModalButton("Take a photo");
  await screen.findByLabelText("Add a caption");
  await pressButton("Close");
  await pressModalButton("Keep it");
  expect(screen.getByLabelText("Add a caption")).toBeOnTheScreen();
});
