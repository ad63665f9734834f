import { sendMessage } from "@moonthread/backend/test/support/chat";
import { createTestImage, uploadMedia } from "@moonthread/backend/test/support/media";
import type { TestUser } from "@moonthread/backend/test/support/testServer";
import type { TestSocket } from "@moonthread/backend/test/support/TestSocket";
import type { Page } from "@playwright/test";

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: /^Message / });
}

/** `summary` is the message's text, or "Photo", "Video" or "Voice message". A quote of it does not match. */
function getMenuButton(page: Page, summary: string) {
  const escapedSummary = summary.replace(/[.?*+^$()[\]{}|\\]/g, "\\$&");
  return page.getByRole("button", { name: new RegExp(`^Options for .+ message: ${escapedSummary}$`) });
}

export function getMessage(page: Page, summary: string) {
  return page.getByTestId("message").filter({ has: getMenuButton(page, summary) });
}

export function getStatus(page: Page, summary: string, status: string) {
  return getMessage(page, summary).getByRole("img", { name: status, exact: true });
}

export async function typeAndSend(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getComposer(page).press("Enter");
}

export async function chooseMenuAction(page: Page, summary: string, action: string) {
  await getMenuButton(page, summary).click();
  await page.getByRole("dialog").getByRole("button", { name: action, exact: true }).click();
}

export async function attachFiles(page: Page, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  await page.getByRole("button", { name: "Add a photo or video" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await fileChooser).setFiles(files);
}

export async function sendAttachments(page: Page, caption = "") {
  await page.getByLabel("Add a caption").fill(caption);
  await page.getByRole("dialog").getByRole("button", { name: "Send" }).click();
}

export async function sendPhoto(user: TestUser, socket: TestSocket, bytes?: Buffer) {
  const { objectKey } = await uploadMedia(user, bytes ?? (await createTestImage()));
  return sendMessage(socket, { kind: "image", media: { objectKey } });
}

/** Headless Chromium never hides a page, so this overrides what the document reports. */
export function setPageVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, visibilityState);
}
