import type { Page } from "@playwright/test";

export async function openNewMemory(page: Page) {
  await page.getByRole("button", { name: "Add a memory or anniversary" }).click();
  await page.getByRole("button", { name: /^New memory/ }).click();
}

export function getTextField(page: Page) {
  return page.getByRole("textbox", { name: "Your memory" });
}

export async function addPhotos(page: Page, buffers: Buffer[]) {
  await page.getByRole("button", { name: /^Add photos/ }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (
    await fileChooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })));
  await page.getByRole("button", { name: `Remove photo ${buffers.length}` }).waitFor();
}
