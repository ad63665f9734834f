import { readdirSync } from "node:fs";

import { api } from "@moonthread/core/base";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Modal } from "react-native";

import { confirmAction } from "@/services/dialogs";

import { pressButton, pressModalButton } from "./support/actions";
import { createMessage } from "./support/chatRecords";
import { createChatServer } from "./support/chatServer";
import { InMemoryServer } from "./support/InMemoryServer";
import { COUPLE, createUuid, PAIRED_USER, UNPAIRED_USER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

const CRASH_BUTTON_LABEL = "Reopen Moonthread";

/** The path of every signed-in route, with its groups and `index` removed. */
const ACCOUNT_PATHS = readdirSync("src/app/(account)", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, "")}`);

/** These routes redirect or refuse any other user. */
const USERS_BY_PATH = {
  "/me/moderation": { ...PAIRED_USER, isModerator: true },
  "/pair": UNPAIRED_USER,
  "/welcome": { ...UNPAIRED_USER, nickname: "" },
};

const countTabBars = () => screen.queryAllByLabelText("Home", { includeHiddenElements: true }).length;
const countPresentedModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible).length;

test.each(ACCOUNT_PATHS)("the route %s renders", async (routePath) => {
  const path = routePath.replace("[id]", createUuid(404));
  const user = USERS_BY_PATH[path] ?? PAIRED_USER;
  const { getPathname } = await renderApp(path, { user, server: path === "/chat" ? createChatServer() : undefined });
  expect(getPathname()).toBe(path);
  expect(screen.queryByText(CRASH_BUTTON_LABEL)).toBeNull();
  expect(screen.getAllByRole("button").length).toBeGreaterThan(0);
});

test("an unknown link offers the way to Home", async () => {
  const { getPathname } = await renderApp("/no-such-page");
  await pressButton("Go to Home");
  expect(getPathname()).toBe("/");
});

test("the sign-in redirect that Android also gives the router returns to Sign-in", async () => {
  const { getPathname } = await renderApp("/sign-in", { user: null });
  act(() => router.navigate("/auth-callback?code=relay-code"));
  await advanceTime(10);
  expect(getPathname()).toBe("/sign-in");
  expect(router.canGoBack()).toBe(false);
});

test("an invite link that launches the app opens Pairing with its code", async () => {
  await renderApp("/invite/ACDEFG", { user: UNPAIRED_USER });
  expect(await screen.findByDisplayValue("ACDEFG")).toBeOnTheScreen();
});

test("an invite link that arrives while the app is open mounts no second copy of the app", async () => {
  await renderApp("/me", { user: UNPAIRED_USER });
  act(() => router.navigate("/invite/ACDEFG"));
  await screen.findByDisplayValue("ACDEFG");
  expect(countTabBars()).toBe(1);
});

test("a message alert opened from a stacked screen returns to the existing tabs", async () => {
  const { server, getPathname } = await renderApp("/me/couple", { server: createChatServer() });
  const message = createMessage(2, { createdAt: new Date().toISOString() });
  act(() => server.pushFrame({ type: "message.new", message }));
  await screen.findByRole("button", { name: "View" });
  await pressButton("View");
  expect(getPathname()).toBe("/chat");
  expect(countTabBars()).toBe(1);
});

test.each([
  { path: "/chat", toastCount: 0 },
  { path: "/me/devices", toastCount: 1 },
])("opening $path leaves $toastCount message alerts on screen", async ({ path, toastCount }) => {
  const { server } = await renderApp("/me", { server: createChatServer() });
  const message = createMessage(2, { createdAt: new Date().toISOString() });
  act(() => server.pushFrame({ type: "message.new", message }));
  await screen.findByRole("button", { name: "View" });
  act(() => router.navigate(path));
  await advanceTime(10);
  expect(screen.queryAllByRole("button", { name: "View" })).toHaveLength(toastCount);
});

test("a modal that opens by itself waits for the one that is already presented", async () => {
  const server = new InMemoryServer();
  await renderApp("/me", { server, user: UNPAIRED_USER });
  act(() => void confirmAction({ title: "Get a new code?", confirmLabel: "Replace my code" }));
  server.setHandler(api.getMe, () => PAIRED_USER);
  act(() => server.pushFrame({ type: "couple.started", coupleId: COUPLE.id }));
  await advanceTime(10);
  await advanceTime(10);
  expect(countPresentedModals()).toBe(1);

  await pressModalButton("Cancel");
  expect(screen.getByText("The thread is tied")).toBeOnTheScreen();
});

test.each(["/", "/chat"])("%s renders when the phone does not know the partner's time zone", async (path) => {
  const timeZone = "Atlantic/Newly_Added";
  const server = createChatServer()
    .setHandler(api.getCouple, () => ({ ...COUPLE, timeZone }))
    .setHandler(api.getPartnerPresence, () => ({ isOnline: true, lastSeenAt: null, timeZone }));
  await renderApp(path, { server });
  await advanceTime(10);
  expect(server.listRequests(api.getPartnerPresence)).not.toEqual([]);
  expect(countTabBars()).toBe(1);
});
