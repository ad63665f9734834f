import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTiles(page: Page) {
  return getButton(page, /^(Photo|Video), /);
}

/** Picks the files in the open album. All have one name, which must not matter. */
export async function uploadFiles(page: Page, buffers: Buffer[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Upload photos and videos").click();
  await (await fileChooser).setFiles(buffers.map((buffer) => ({ name: "cat.jpg", mimeType: "image/jpeg", buffer })));
}
