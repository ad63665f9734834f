import { openTab } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("the Tab key skips the controls of a tab that is no longer shown", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), "/albums");
  await page.getByRole("button", { name: "Start an album" }).waitFor();
  await openTab(page, "Home");
  await page.getByRole("button", { name: "Write a memory" }).waitFor();

  await page.getByRole("button", { name: "Add a memory or anniversary" }).press("Tab");

  await expect(page.getByRole("tab", { name: "Home" })).toBeFocused();
});
