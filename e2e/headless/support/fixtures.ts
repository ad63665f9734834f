import { waitUntil } from "@moonthread/backend/test/support/waitUntil";
import { onTestFinished } from "vitest";

import { HeadlessDevice } from "./HeadlessDevice";

/** Starts a device for the running test, and waits until it has loaded the chat. */
export async function startDevice(...args: Parameters<typeof HeadlessDevice.start>) {
  const device = await HeadlessDevice.start(...args);
  onTestFinished(() => device.stop());
  await waitUntil("the chat to load", () => device.chatState);
  return device;
}
