import { api } from "@moonthread/core";

import { getVisibleText, signUp } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test("acceptance 2: A enters B's code, B accepts, and both Homes show day 1", async ({ server, openApp }) => {
  const pageA = await openApp(await server.createUser("Mei"), "/pair");
  const pageB = await openApp(await server.createUser("Jun"), "/pair");
  await pageA.getByLabel("Partner's code").fill(await pageB.getByTestId("invite-code").innerText());
  await checkScreen(pageA, "pair");
  await pageA.getByRole("button", { name: "Ask to pair" }).click();

  await getVisibleText(pageB, "Mei wants to pair with you").waitFor();
  await checkScreen(pageB, "pair-request");
  await pageB.getByRole("button", { name: "Accept" }).click();

  await getVisibleText(pageA, "The thread is tied").waitFor();
  await checkScreen(pageA, "pair-celebration");
  for (const page of [pageA, pageB]) {
    await page.getByRole("button", { name: "Begin our story" }).click();
    await expect(page.getByTestId("days-together")).toHaveText("1");
  }
});

test("a declined request disappears from the sender's screen", async ({ server, openApp }) => {
  const [sender, recipient] = [await server.createUser("Mei"), await server.createUser("Jun")];
  await sender.call(api.createPairRequest, { body: { inviteCode: (await recipient.call(api.getMe)).inviteCode } });
  const [senderPage, recipientPage] = [await openApp(sender, "/pair"), await openApp(recipient)];
  await getVisibleText(senderPage, "Waiting for Jun to accept").waitFor();
  await recipientPage.getByRole("button", { name: "Decline" }).waitFor();
  await checkScreen(recipientPage, "home-pair-request");
  await recipientPage.getByRole("button", { name: "Decline" }).click();
  await expect(senderPage.getByRole("button", { name: "Ask to pair" })).toBeVisible();
});

test("an invite link fills in the code after sign-up", async ({ server, openApp }) => {
  const { inviteCode } = await (await server.createUser("Jun")).call(api.getMe);
  const page = await openApp(null, `/invite/${inviteCode}`);
  await signUp(page, server, "Mei");
  await expect(page.getByLabel("Partner's code")).toHaveValue(inviteCode);
});
