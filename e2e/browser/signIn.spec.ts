import { api } from "@moonthread/core";

import { getVisibleText, signUp } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test("a new user signs in by e-mail code and sets up a profile", async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.getByRole("textbox", { name: "E-mail" }).waitFor();
  await checkScreen(page, "sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(" Mei@Example.com ");
  await page.keyboard.press("Enter");

  await page.getByLabel("Sign-in code").fill("12");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("alert")).toHaveText("Enter the six digits from the e-mail.");
  await checkScreen(page, "sign-in-code");
  await page.getByLabel("Sign-in code").fill(server.readSignInCode("mei@example.com"));

  await page.getByLabel("Nickname").fill("Mei");
  await checkScreen(page, "welcome");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a session survives a reload", async ({ server, openApp }) => {
  const page = await openApp(null);
  await signUp(page, server, "Mei");
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a revoked session leads to Sign-in", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await user.call(api.signOut);
  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
});

test("acceptance 12: the colours follow the system appearance without a restart", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/", { colorScheme: "light" });
  await expect(page.getByTestId("days-together")).toHaveCSS("color", "rgb(42, 28, 35)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(page.getByTestId("days-together")).toHaveCSS("color", "rgb(245, 240, 241)");
});

test("an unknown address shows a way back to Home", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), "/no/such/page");
  await getVisibleText(page, "We've lost the thread").waitFor();
  await checkScreen(page, "not-found");
  await page.getByRole("button", { name: "Go to Home" }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
