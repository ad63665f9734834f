import { api, ApiError, type Memory } from "@moonthread/core/base";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { getNextMilestone } from "@/services/memories/milestones";

import { pressButton, pressModalButton } from "../support/actions";
import { createMediaRef, FakeUploadServer } from "../support/fakeMedia/FakeUploadServer";
import { createImageAsset, createVideoAsset, selectAssets } from "../support/fakeMedia/pickedAssets";
import { InMemoryServer } from "../support/InMemoryServer";
import { COUPLE, createPage, createUuid, PAIRED_USER, PARTNER, UNPAIRED_USER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

const OWN_MEMORY: Memory = {
  id: createUuid(20),
  authorId: PAIRED_USER.id,
  author: PAIRED_USER,
  clientId: "own",
  coupleId: COUPLE.id,
  text: "The last ferry",
  media: [],
  visibility: "partner",
  date: "2025-03-01",
  version: 1,
  likeCount: 0,
  commentCount: 0,
  likedByMe: false,
  followsAuthor: false,
  canEdit: true,
  canLike: true,
  canComment: false,
  publishedAt: null,
  createdAt: "2025-03-01T12:00:00.000Z",
  updatedAt: "2025-03-01T12:00:00.000Z",
};
const PARTNER_MEMORY: Memory = {
  ...OWN_MEMORY,
  id: createUuid(21),
  authorId: PARTNER.id,
  author: PARTNER,
  clientId: null,
  text: "A gift idea",
  media: [createMediaRef()],
  date: "2025-02-01",
  canEdit: false,
};

function createServer() {
  return new InMemoryServer()
    .setHandler(api.listMemories, () => createPage([OWN_MEMORY, PARTNER_MEMORY]))
    .setHandler(api.listOnThisDay, () => createPage())
    .setHandler(api.getMemory, () => OWN_MEMORY)
    .setHandler(api.createMemory, ({ body }) => ({ ...OWN_MEMORY, ...body, id: createUuid(22), media: [] }))
    .setHandler(api.updateMemory, ({ body }) => ({ ...OWN_MEMORY, ...body, media: [], version: body.version + 1 }))
    .setHandler(api.changeMemoryVisibility, ({ body }) => ({
      items: [{ ...OWN_MEMORY, visibility: body.visibility, version: 2 }],
      skippedIds: [],
    }));
}

function listBodies(server, route) {
  return server.listRequests(route).map((request) => request.body);
}

async function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(1000);
}

async function addAsset(asset) {
  selectAssets([asset]);
  await pressButton(/^Add photos/);
  await pressModalButton("Choose from library");
  await advanceTime(100);
}

async function narrowFromCard() {
  await pressButton(/Change who can see it/);
  await pressModalButton(/^Only me/);
}

afterEach(() => onlineManager.setOnline(true));

test.each([
  ["2024-05-20", "2024-05-20", "day 100", 99],
  ["2024-05-20", "2024-08-27", "day 100", 0],
  ["2024-05-20", "2025-05-19", "day 365", 0],
  ["2024-05-20", "2025-05-20", "1 year", 0],
  ["2024-05-20", "2025-05-21", "day 520", 153],
  ["2024-05-20", "2027-01-07", "day 1,000", 37],
  ["2020-02-29", "2030-02-27", "10 years", 1],
])("from %s, the next milestone on %s is %s in %d days", (startDate, today, name, daysLeft) => {
  expect(getNextMilestone(startDate, today)).toMatchObject({ name, daysLeft });
});

test("Home groups memories under their months", async () => {
  await renderApp("/", { server: createServer() });
  expect((await screen.findAllByText(/^\w+ 2025$/)).map(({ props }) => props.children)).toEqual([
    "March 2025",
    "February 2025",
  ]);
});

test("an unpaired user's memory starts as private, with the partner option disabled", async () => {
  await renderApp("/memories/new", { user: UNPAIRED_USER });
  expect(screen.getByRole("radio", { name: /Only me/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Just us/ })).toBeDisabled();
});

test("a video saved offline is uploaded and posted after the reconnect", async () => {
  const server = createServer();
  new FakeUploadServer(server);
  await renderApp("/memories/new", { server });
  await setOnline(false);
  await addAsset(createVideoAsset());
  await pressButton("Save for the two of us");
  expect(await screen.findByText("Sending when you're back online")).toBeOnTheScreen();

  await setOnline(true);
  expect(listBodies(server, api.createMemory)).toMatchObject([
    { coupleId: COUPLE.id, media: [{ objectKey: createUuid(1001) }] },
  ]);
});

test("a refused memory stays on Home, and Retry sends the same clientId", async () => {
  const server = createServer().setHandler(api.createMemory, () =>
    Promise.reject(new ApiError("storage_full", "Storage full")),
  );
  await renderApp("/memories/new", { server });
  fireEvent.changeText(screen.getByLabelText("Your memory"), "Dumplings");
  await pressButton("Save for the two of us");
  await screen.findByText("Storage full");
  await pressButton("Retry");
  const [firstBody, secondBody] = listBodies(server, api.createMemory);
  expect(secondBody).toEqual(firstBody);
});

test("a draft for a couple that has ended becomes private", async () => {
  const { server } = await renderApp("/memories/new", { server: createServer() });
  fireEvent.changeText(screen.getByLabelText("Your memory"), "For Jun");
  const coupleId = createUuid(99);
  server.setHandler(api.getMe, () => ({ ...PAIRED_USER, coupleId }));
  act(() => server.pushFrame({ type: "couple.started", coupleId }));
  await screen.findByText("This draft is now private");
  await pressButton("Save just for me");
  expect(listBodies(server, api.createMemory)).toMatchObject([{ visibility: "private" }]);
});

test("a queued narrowing says that it is not in effect, and the label keeps the real audience", async () => {
  await renderApp("/", { server: createServer() });
  await screen.findByText(OWN_MEMORY.text);
  await setOnline(false);
  await narrowFromCard();
  expect(await screen.findByText("Not in effect yet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Just us. Change who can see it")).toBeOnTheScreen();
});

test("an edit queued behind its own narrowing carries the version that the narrowing produced", async () => {
  const { server } = await renderApp(`/memories/${OWN_MEMORY.id}/edit`, { server: createServer() });
  fireEvent.changeText(await screen.findByLabelText("Your memory"), "Edited");
  fireEvent.press(screen.getByText("Only me"));
  await pressButton("Save just for me");
  expect(listBodies(server, api.updateMemory)).toEqual([
    { text: "Edited", version: 2, coupleId: COUPLE.id, visibility: "private" },
  ]);
});

test("a narrowing overtakes an upload and cancels the widening that it carried", async () => {
  const server = createServer();
  let finishUpload;
  new FakeUploadServer(server).interceptPut = () => new Promise((resolve) => (finishUpload = resolve));
  await renderApp(`/memories/${OWN_MEMORY.id}/edit`, { server });
  fireEvent.press(await screen.findByText("Everyone"));
  await addAsset(createImageAsset());
  await pressButton("Save for everyone");
  await pressModalButton("Yes, make it public");
  await screen.findByText(PARTNER_MEMORY.text);
  await narrowFromCard();
  expect(listBodies(server, api.changeMemoryVisibility)).toMatchObject([{ visibility: "private" }]);

  finishUpload({ status: 200, body: "", headers: {} });
  await advanceTime(100);
  expect(listBodies(server, api.updateMemory)).toMatchObject([{ visibility: "private" }]);
});

test("a widening waits for the edit that is still uploading", async () => {
  const server = createServer();
  new FakeUploadServer(server).interceptPut = () => new Promise(() => undefined);
  await renderApp(`/memories/${OWN_MEMORY.id}/edit`, { server });
  await screen.findByLabelText("Your memory");
  await addAsset(createImageAsset());
  await pressButton("Save for the two of us");
  await screen.findByText(PARTNER_MEMORY.text);
  await pressButton(/Change who can see it/);
  await pressModalButton(/^Everyone/);
  await pressModalButton("Yes, make it public");
  expect(await screen.findByText(/This changes to “Everyone”/)).toBeOnTheScreen();
  expect(listBodies(server, api.changeMemoryVisibility)).toEqual([]);
});

test("a reconnect removes a memory that was narrowed meanwhile, even when its list cannot be refetched", async () => {
  const { server } = await renderApp("/", { server: createServer() });
  await screen.findByText(PARTNER_MEMORY.text);
  await setOnline(false);
  server.setHandler(api.listMemories, () => new Promise(() => undefined));
  server.setHandler(api.findHiddenMemories, ({ body }) => body);
  await setOnline(true);
  expect(screen.queryByText(PARTNER_MEMORY.text)).toBeNull();
  expect(screen.getByText(OWN_MEMORY.text)).toBeOnTheScreen();
});

test("an offline search finds matches among the loaded memories", async () => {
  await renderApp("/", { server: createServer() });
  await screen.findByText(PARTNER_MEMORY.text);
  await setOnline(false);
  await pressButton("Search and filter memories");
  fireEvent.changeText(screen.getByLabelText("Search memories"), "FERRY");
  await advanceTime(1000);
  expect(screen.getByTestId("memory-card")).toHaveTextContent(/The last ferry/);
});

test("choosing public and going back does not make the next memory public", async () => {
  await renderApp("/", { server: createServer() });
  act(() => router.push("/memories/new"));
  fireEvent.press(await screen.findByText("Everyone"));
  act(() => router.back());
  act(() => router.push("/memories/new"));
  expect(await screen.findByText("Save for the two of us")).toBeOnTheScreen();
});

test("a memory on Home opens offline", async () => {
  await renderApp("/", { server: createServer() });
  await screen.findByText(PARTNER_MEMORY.text);
  await setOnline(false);
  act(() => router.push(`/memories/${PARTNER_MEMORY.id}`));
  expect(await screen.findByLabelText("Open photo 1 of 1")).toBeOnTheScreen();
});

test("See it as asks the server for each viewer", async () => {
  const server = createServer().setHandler(api.previewMemories, ({ query }) =>
    createPage(query.viewer === "partner" ? [OWN_MEMORY] : []),
  );
  await renderApp("/memories/preview", { server });
  await screen.findByText(OWN_MEMORY.text);
  fireEvent.press(screen.getByText("Anyone"));
  expect(await screen.findByText("Nothing to see")).toBeOnTheScreen();
});

test("restoring a public memory asks first", async () => {
  const server = createServer().setHandler(api.listDeletedMemories, () =>
    createPage([{ ...OWN_MEMORY, visibility: "public", daysLeft: 3 }]),
  );
  await renderApp("/memories/deleted", { server });
  await screen.findByText("Everyone · 3 days left");
  await pressButton("Restore");
  expect(screen.getByText("Put this back on the Square?")).toBeOnTheScreen();
  expect(server.listRequests(api.restoreMemory)).toEqual([]);
});
