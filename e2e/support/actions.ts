import type { TestServer } from "@moonthread/backend/test/support/testServer";
import type { Page } from "@playwright/test";

export async function signInByEmail(page: Page, server: TestServer, email: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await page.getByLabel("Sign-in code").waitFor();
  await page.getByLabel("Sign-in code").fill(server.readSignInCode(email));
}

export async function signUp(page: Page, server: TestServer, nickname: string) {
  await signInByEmail(page, server, `${nickname.toLowerCase()}@example.com`);
  await page.getByLabel("Nickname").fill(nickname);
  await page.getByRole("button", { name: "Continue" }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
}

/** Screens underneath the current one stay in the document, so plain `getByText` can match twice. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}
