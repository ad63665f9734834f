import { api } from "@moonthread/core/base";
import { fireEvent, screen } from "@testing-library/react-native";
import * as WebBrowser from "expo-web-browser";

import { pressButton, pressModalButton } from "./support/actions";
import { InMemoryServer } from "./support/InMemoryServer";
import { createPage, createUuid, PAIRED_USER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

test("the presence switch saves its new value", async () => {
  const server = new InMemoryServer().setHandler(api.updateMe, ({ body }) => ({ ...PAIRED_USER, ...body }));
  await renderApp("/me", { server });
  fireEvent.press(screen.getByRole("switch", { name: "Show when I'm here" }));
  await advanceTime(10);
  expect(server.listRequests(api.updateMe).map((request) => request.body)).toContainEqual({ sharesPresence: false });
});

test("unpairing asks first", async () => {
  const { server } = await renderApp("/me/couple");
  fireEvent.press(await screen.findByRole("button", { name: "Unpair from Jun" }));
  expect(await screen.findByText("Jun will be told.")).toBeOnTheScreen();
  expect(server.listRequests(api.unpair)).toEqual([]);
});

test("the device list marks the current device", async () => {
  const device = {
    id: createUuid(7),
    name: "Pixel 8",
    isCurrent: true,
    createdAt: PAIRED_USER.createdAt,
    lastUsedAt: PAIRED_USER.createdAt,
  };
  await renderApp("/me/devices", {
    server: new InMemoryServer().setHandler(api.listDevices, () => createPage([device])),
  });
  expect(await screen.findByText(/This device/)).toBeOnTheScreen();
});

test("social sign-in opens the relay in the system browser and redeems its code with the PKCE verifier", async () => {
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?code=relay-code&state=${new URL(url).searchParams.get("state")}`,
  }));
  const server = new InMemoryServer()
    .setHandler(api.listSocialProviders, () => createPage([{ id: "google", label: "Google" }]))
    .setHandler(api.signInSocially, () => ({ token: "token", user: PAIRED_USER }))
    .setHandler(api.getMe, () => PAIRED_USER);
  await renderApp("/sign-in", { server, user: null });
  fireEvent.press(await screen.findByRole("button", { name: "Continue with Google", disabled: false }));
  await screen.findByRole("tab", { name: "Home" });

  const relayUrl = new URL(jest.mocked(WebBrowser.openAuthSessionAsync).mock.calls[0][0]);
  const { code, codeVerifier } = server.listRequests(api.signInSocially)[0].body;
  expect(code).toBe("relay-code");
  expect(relayUrl.searchParams.get("code_challenge")).toBe(
    jest.requireActual("node:crypto").hash("sha256", codeVerifier, "base64url"),
  );
});

test("Recently deleted leads to deleted albums too", async () => {
  const { getPathname } = await renderApp("/me");
  await pressButton("Recently deleted");
  await pressModalButton("Albums");
  expect(getPathname()).toBe("/albums/deleted");
});
