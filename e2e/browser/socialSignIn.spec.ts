import { findFreePort } from "@moonthread/backend/test/support/freePort";

import { startOidcProvider } from "../../dev/server/oidcProvider";
import { getVisibleText, openTab } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test as base } from "../support/fixtures";

const test = base.extend({
  responseMode: ["query", { option: true }],
  async serverOptions({ responseMode }, provide) {
    const port = await findFreePort();
    const provider = await startOidcProvider(await findFreePort(), `http://127.0.0.1:${port}`);
    await provide({
      environment: { ...provider.environment, OIDC_TEST_RESPONSE_MODE: responseMode, PORT: String(port) },
    });
    provider.stop();
  },
});

async function openProviderPopup(page) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("button", { name: "Continue with Test ID" }).click(),
  ]);
  return popup;
}

async function allowSignIn(popup, email) {
  await popup.getByLabel("Address").fill(email);
  await popup.getByRole("button", { name: "Allow" }).click({ noWaitAfter: true });
}

for (const responseMode of ["query", "form_post"]) {
  test.describe(`with response mode ${responseMode}`, () => {
    test.use({ responseMode });

    test("a verified address joins the existing account", async ({ server, openApp }) => {
      await server.createUser("Mei", { email: "mei@example.com" });
      const page = await openApp(null);
      await allowSignIn(await openProviderPopup(page), "Mei@example.com");
      await openTab(page, "Me");
      await expect(getVisibleText(page, "mei@example.com")).toBeVisible();
    });
  });
}

test("an unverified address gets a new account, not the existing one", async ({ server, openApp }) => {
  await server.createUser("Mei", { email: "mei@example.com" });
  const page = await openApp(null);
  await allowSignIn(await openProviderPopup(page), "unverified+mei@example.com");
  await expect(page.getByLabel("Nickname")).toHaveValue("");
});

test("a cancelled sign-in returns to the form with no error", async ({ openApp }) => {
  const page = await openApp(null);
  const popup = await openProviderPopup(page);
  await Promise.all([
    popup.waitForEvent("close"),
    popup.getByRole("button", { name: "Cancel" }).click({ noWaitAfter: true }),
  ]);
  await expect(page.getByRole("button", { name: "Continue with Test ID" })).not.toHaveAttribute("aria-busy", "true");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await checkScreen(page, "sign-in-social");
});

test("an ID token issued for another nonce is refused", async ({ openApp }) => {
  const page = await openApp(null);
  await page.context().route("**/auth/social/authorize?*", async (route) => {
    const { location } = (await route.fetch({ maxRedirects: 0 })).headers();
    await route.fulfill({ status: 303, headers: { location: location.replace(/nonce=[^&]+/, "nonce=other") } });
  });
  await allowSignIn(await openProviderPopup(page), "mei@example.com");
  await expect(page.getByRole("alert")).toHaveText("Signing in with Test ID didn't work. Please try again.");
});
