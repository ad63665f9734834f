import { api, ApiError, MINUTE_MS, type Comment, type Memory, type Profile } from "@moonthread/core/base";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { pressButton, pressModalButton } from "../support/actions";
import { createMediaRef } from "../support/fakeMedia/FakeUploadServer";
import { InMemoryServer } from "../support/InMemoryServer";
import { createPage, createUuid, PAIRED_USER, PARTNER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

const INSTANT = "2025-03-01T12:00:00.000Z";

const AUTHOR: Profile = {
  id: createUuid(20),
  nickname: "Theo",
  avatarKey: null,
  avatarUrl: null,
  isPartner: false,
  isFollowed: false,
  followsMe: false,
  followerCount: 3,
  followingCount: 0,
  memoryCount: 1,
  createdAt: INSTANT,
};

const MEMORY: Memory = {
  id: createUuid(21),
  authorId: AUTHOR.id,
  author: AUTHOR,
  clientId: null,
  coupleId: null,
  text: "Sunrise from the bench",
  media: [],
  visibility: "public",
  date: "2025-03-01",
  version: 1,
  likeCount: 4,
  commentCount: 1,
  likedByMe: false,
  followsAuthor: false,
  canEdit: false,
  canLike: true,
  canComment: true,
  publishedAt: INSTANT,
  createdAt: INSTANT,
  updatedAt: INSTANT,
};

const COMMENT: Comment = {
  id: createUuid(22),
  clientId: null,
  memoryId: MEMORY.id,
  authorId: PARTNER.id,
  author: PARTNER,
  parentId: null,
  text: "Where is this?",
  canDelete: true,
  createdAt: INSTANT,
};

function createServer() {
  const server = new InMemoryServer()
    .setHandler(api.listSquare, () => createPage([MEMORY]))
    .setHandler(api.listUserMemories, () => createPage([MEMORY]))
    .setHandler(api.getMemory, () => MEMORY)
    .setHandler(api.listComments, () => createPage([COMMENT]))
    .setHandler(api.getProfile, () => AUTHOR);
  for (const route of [
    api.searchUsers,
    api.listFollowers,
    api.listFollowing,
    api.listLikes,
    api.listBlockedUsers,
    api.listReports,
    api.listOnThisDay,
  ]) {
    server.setHandler(route, () => createPage<never>());
  }
  return server;
}

/** A handler whose request stays pending until the test refuses it. */
function createPendingHandler() {
  let rejectRequest: (error: Error) => void;
  return {
    handler: () => new Promise<never>((_resolve, reject) => (rejectRequest = reject)),
    async refuseRequest() {
      await act(async () => rejectRequest(new ApiError("rate_limited", "Too many.")));
      await advanceTime(10);
    },
  };
}

async function pressButtonOnceLoaded(name: string) {
  await screen.findByLabelText(name);
  await pressButton(name);
}

test.each([
  ["/users/search", "Who are you looking for?"],
  [`/users/${AUTHOR.id}/followers`, "No followers yet"],
  [`/users/${AUTHOR.id}/following`, "Not following anyone yet"],
  [`/memories/${MEMORY.id}/likes`, "No likes yet"],
  ["/me/blocked", "No one is blocked"],
  ["/me/moderation", "All clear"],
])("%s has an empty state", async (path, title) => {
  await renderApp(path, { server: createServer(), user: { ...PAIRED_USER, isModerator: true } });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("a feed that failed to load offers a retry", async () => {
  const server = createServer().setHandler(api.listSquare, () => Promise.reject(new ApiError("rate_limited", "Busy.")));
  await renderApp("/square", { server });
  await screen.findByText("That didn't load");
  server.setHandler(api.listSquare, () => createPage([MEMORY]));
  await pressButton("Try again");
  expect(await screen.findByText(MEMORY.text)).toBeOnTheScreen();
});

test("a like shows before the server answers, and is undone by a refusal", async () => {
  const { handler, refuseRequest } = createPendingHandler();
  await renderApp("/square", { server: createServer().setHandler(api.likeMemory, handler) });
  await pressButtonOnceLoaded("Like, 4 likes");
  expect(screen.getByLabelText("Unlike, 5 likes")).toBeOnTheScreen();
  await refuseRequest();
  expect(screen.getByLabelText("Like, 4 likes")).toBeOnTheScreen();
});

test("a follow counts before the server answers, and is undone by a refusal", async () => {
  const { handler, refuseRequest } = createPendingHandler();
  await renderApp(`/users/${AUTHOR.id}`, { server: createServer().setHandler(api.followUser, handler) });
  await pressButtonOnceLoaded("Follow Theo");
  expect(screen.getByLabelText("4 followers")).toBeOnTheScreen();
  await refuseRequest();
  expect(screen.getByLabelText("3 followers")).toBeOnTheScreen();
});

test("a refused reply stays in view, and Retry sends the same request", async () => {
  const { handler, refuseRequest } = createPendingHandler();
  const server = createServer().setHandler(api.createComment, handler);
  await renderApp(`/memories/${MEMORY.id}`, { server });
  await pressButtonOnceLoaded("Reply to Jun");
  fireEvent.changeText(screen.getByLabelText("Add a comment"), " Up the hill ");
  await pressButton("Send comment");
  await refuseRequest();
  await pressButton("Retry comment");

  const [firstRequest, secondRequest] = server.listRequests(api.createComment);
  expect(firstRequest.body).toMatchObject({ text: "Up the hill", parentId: COMMENT.id });
  expect(secondRequest).toEqual(firstRequest);
});

test("a comment over the limit names the limit and cannot be sent", async () => {
  await renderApp(`/memories/${MEMORY.id}`, { server: createServer() });
  fireEvent.changeText(await screen.findByLabelText("Add a comment"), "a".repeat(501));
  expect(screen.getByText("A comment can have up to 500 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
});

test("a deleted comment disappears once confirmed, before the server answers", async () => {
  const server = createServer().setHandler(api.deleteComment, createPendingHandler().handler);
  await renderApp(`/memories/${MEMORY.id}`, { server });
  await pressButtonOnceLoaded("More about Jun's comment");
  await pressModalButton("Delete comment");
  await pressModalButton("Delete");
  expect(screen.queryByText(COMMENT.text)).toBeNull();
  expect(server.listRequests(api.deleteComment)).toMatchObject([{ params: { id: COMMENT.id } }]);
});

test("the confirmation for blocking the partner says that it unpairs", async () => {
  const server = createServer().setHandler(api.getProfile, () => ({ ...AUTHOR, ...PARTNER, isPartner: true }));
  await renderApp(`/users/${PARTNER.id}`, { server });
  await pressButtonOnceLoaded("Block or report");
  await pressModalButton("Block Jun");
  expect(screen.getByRole("button", { name: "Unpair and block" })).toBeOnTheScreen();
});

test("a block made offline says that it is not in effect yet", async () => {
  const server = createServer();
  await renderApp(`/users/${AUTHOR.id}`, { server });
  await pressButtonOnceLoaded("Block or report");
  await pressModalButton("Block Theo");
  // Every later connection attempt hangs.
  server.network.createWebSocket = () => ({ close: jest.fn() }) as unknown as WebSocket;
  act(() => server.sockets.at(-1).close());
  await pressModalButton("Block");
  expect(screen.getByText(/Your block isn't in effect yet/)).toBeOnTheScreen();
  expect(server.listRequests(api.blockUser)).toEqual([]);
});

test("the age of a memory advances while the Square stays open", async () => {
  const server = createServer();
  await renderApp("/square", { server });
  jest.setSystemTime(Date.parse(INSTANT));
  await advanceTime(3.5 * MINUTE_MS);
  expect(screen.getByText("3 min ago")).toBeOnTheScreen();
});

test("opening a memory marks its notifications as read", async () => {
  const server = createServer().setHandler(api.countUnreadNotifications, () => ({ count: 1 }));
  await renderApp(`/memories/${MEMORY.id}`, { server });
  await screen.findByText(COMMENT.text);
  expect(server.listRequests(api.markNotificationsRead).map(({ body }) => body)).toEqual([{ targetId: MEMORY.id }]);
});

test("a photo whose link request was dropped loads within a minute", async () => {
  const renewedLink = { url: "https://moonthread.test/renewed", expiresAt: "2999-06-01T00:00:00.000Z" };
  const server = createServer()
    .setHandler(api.listSquare, () => createPage([{ ...MEMORY, media: [createMediaRef()] }]))
    .setHandler(api.getMediaLink, () => Promise.reject(new Error("connection reset")));
  await renderApp("/square", { server });
  await screen.findByText(MEMORY.text);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  await advanceTime(10);
  server.setHandler(api.getMediaLink, () => renewedLink);
  await advanceTime(MINUTE_MS);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(renewedLink.url);
});
