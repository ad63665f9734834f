import { api, createNotFoundError, DAY_MS, MINUTE_MS, SECOND_MS } from "@moonthread/core/base";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { pendingInviteCode } from "@/services/pendingInvite";

import { pressButton, pressModalButton } from "./support/actions";
import { CHAT } from "./support/chatRecords";
import { createChatServer } from "./support/chatServer";
import { InMemoryServer } from "./support/InMemoryServer";
import { COUPLE, createPage, createUuid, PAIRED_USER, PARTNER, UNPAIRED_USER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

const CLOSED_CHAT = { ...CHAT, closedAt: "2024-06-01T00:00:00.000Z", daysLeft: 30 };
const INCOMING_REQUEST = {
  id: createUuid(9),
  direction: "incoming",
  otherUser: PARTNER,
  startDate: COUPLE.startDate,
  previousStartDate: null,
  createdAt: COUPLE.createdAt,
} as const;

const withholdResponse = () => new Promise<never>(() => undefined);
const dropConnection = () => Promise.reject(new Error("connection reset"));

afterEach(() => act(() => pendingInviteCode.setValue(undefined)));

test("an invite link tells a signed-out visitor why to sign in", async () => {
  await renderApp("/invite/ACDEFG", { user: null });
  expect(await screen.findByText("Your partner has invited you. Sign in to pair.")).toBeOnTheScreen();
});

test("pasting the whole invite message enters its code", async () => {
  await renderApp("/pair", { user: UNPAIRED_USER });
  const invite = "Pair with me on Moonthread. My code is ACDEFG: https://moonthread.test/invite/ACDEFG";
  fireEvent.changeText(screen.getByLabelText("Partner's code"), invite);
  expect(screen.getByLabelText("Partner's code")).toHaveDisplayValue("ACDEFG");
});

test("the code stays in the form until the new request is listed", async () => {
  const server = new InMemoryServer()
    .setHandler(api.listPairRequests, () => createPage())
    .setHandler(api.createPairRequest, () => ({ id: createUuid(9), coupleId: null }));
  await renderApp("/pair", { server, user: UNPAIRED_USER });
  server.setHandler(api.listPairRequests, withholdResponse);
  fireEvent.changeText(screen.getByLabelText("Partner's code"), "ACDEFG");
  await pressButton("Ask to pair");
  expect(server.listRequests(api.createPairRequest)).toHaveLength(1);
  expect(screen.getByLabelText("Partner's code")).toHaveDisplayValue("ACDEFG");
});

test("an acceptance that never reached the server shows an error", async () => {
  const server = new InMemoryServer()
    .setHandler(api.listPairRequests, () => createPage([INCOMING_REQUEST]))
    .setHandler(api.acceptPairRequest, dropConnection);
  await renderApp("/", { server, user: UNPAIRED_USER });
  await pressButton("Accept");
  await advanceTime(SECOND_MS);
  expect(screen.getByText(/Can't reach Moonthread/)).toBeOnTheScreen();
});

test("an acceptance that took effect shows no error when its response is lost", async () => {
  const server = new InMemoryServer().setHandler(api.listPairRequests, () => createPage([INCOMING_REQUEST]));
  server.setHandler(api.acceptPairRequest, () => {
    server.setHandler(api.getMe, () => PAIRED_USER).pushFrame({ type: "couple.started", coupleId: COUPLE.id });
    return dropConnection();
  });
  await renderApp("/", { server, user: UNPAIRED_USER });
  await pressButton("Accept");
  await screen.findByText("The thread is tied");
  await advanceTime(SECOND_MS);
  expect(screen.queryByText(/Can't reach Moonthread/, { includeHiddenElements: true })).toBeNull();
});

test("a slow unpairing says that it is in progress", async () => {
  await renderApp("/me/couple", { server: new InMemoryServer().setHandler(api.unpair, withholdResponse) });
  await pressButton("Unpair from Jun");
  await pressModalButton("Unpair");
  await advanceTime(SECOND_MS);
  expect(screen.getByText("Unpairing…")).toBeOnTheScreen();
});

test("text in the composer stays in view when the partner unpairs", async () => {
  const { server } = await renderApp("/chat", { server: createChatServer() });
  fireEvent.changeText(screen.getByLabelText("Message Jun"), "Can we talk tonight?");
  server
    .setHandler(api.getMe, () => UNPAIRED_USER)
    .setHandler(api.getChat, () => Promise.reject(createNotFoundError()));
  act(() => server.pushFrame({ type: "couple.ended", coupleId: COUPLE.id }));
  await screen.findByText("Pair with your partner to chat");
  expect(screen.getByText("Can we talk tonight?")).toBeOnTheScreen();
});

test("a closed chat counts down while its list stays open", async () => {
  const server = new InMemoryServer().setHandler(api.listClosedChats, () => createPage([CLOSED_CHAT]));
  await renderApp("/chat", { server, user: UNPAIRED_USER });
  await screen.findByText(/30 days left/);
  server.setHandler(api.listClosedChats, () => createPage([{ ...CLOSED_CHAT, daysLeft: 29 }]));
  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);
  expect(await screen.findByText(/29 days left/)).toBeOnTheScreen();
});
