import { api, SOCKET_CLOSE_UNAUTHENTICATED } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createTestImage, uploadMedia } from "../support/media";

const server = await startServerForFile();

async function getCurrentDeviceId(user) {
  return (await user.call(api.listDevices)).items.find((device) => device.isCurrent).id;
}

test("a revoked device loses its socket and its media links at once", async () => {
  const phone = await server.createUser();
  const tablet = await server.signIn(phone.email);
  const [socket, { url }] = [await tablet.openSocket(), await uploadMedia(tablet, await createTestImage())];
  expect((await fetch(url, { method: "HEAD" })).status).toBe(200);

  await phone.call(api.revokeDevice, { params: { id: await getCurrentDeviceId(tablet) } });

  expect((await fetch(url, { method: "HEAD" })).status).toBe(404);
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
});

test("signing out all others leaves only the current device", async () => {
  const phone = await server.createUser();
  await server.signIn(phone.email);
  await server.signIn(phone.email);
  await phone.call(api.revokeOtherDevices);
  expect((await phone.call(api.listDevices)).items).toMatchObject([{ isCurrent: true }]);
});

test("another user's device cannot be revoked", async () => {
  const [owner, stranger] = [await server.createUser(), await server.createUser()];
  await stranger.request(api.revokeDevice, { params: { id: await getCurrentDeviceId(owner) } });
  expect((await owner.request(api.getMe)).status).toBe(200);
});
