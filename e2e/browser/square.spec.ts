import { postComment, postMemory, withId } from "@moonthread/backend/test/support/square";
import { api, SECOND_MS } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText, openTab } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test.use({ serverOptions: { environment: { MODERATOR_EMAILS: "ana@example.com" } } });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

test("acceptance 3: C cannot find A's partner-only memory on the Square or A's profile", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  await postMemory(userA, "Just for us", "partner");
  const page = await openApp(await server.createUser("Cleo"), "/square");
  await getVisibleText(page, "The Square is quiet").waitFor();
  await checkScreen(page, "square-empty");

  await getButton(page, "Find people").click();
  await page.getByLabel("Search by nickname").fill("mei");
  await page.getByRole("link", { name: /Mei/ }).waitFor();
  await checkScreen(page, "people-search");
  await page.getByRole("link", { name: /Mei/ }).click();
  await getVisibleText(page, "Nothing public yet").waitFor();
  await expect(page.getByText("Just for us")).toHaveCount(0);
});

test("acceptance 9: C follows A, A posts, and C's notification opens the memory", async ({ server, openApp }) => {
  const [userA, userC] = [await server.createUser("Mei"), await server.createUser("Cleo")];
  await postMemory(userA, "Five years, and he still reads the map upside down.");
  const page = await openApp(userC, `/users/${userA.id}`);
  await getButton(page, "Follow Mei").click();
  await expect.poll(async () => (await userA.call(api.getProfile, withId(userA))).followerCount).toBe(1);
  await expect(page.getByRole("link", { name: "1 follower" })).toBeVisible();
  await checkScreen(page, "user-profile");
  await page.getByRole("link", { name: "1 follower" }).click();
  await page.getByRole("link", { name: /^Cleo/ }).waitFor();
  await checkScreen(page, "followers");
  await getButton(page, "Back").click();
  await page.getByRole("link", { name: "0 following" }).click();
  await getVisibleText(page, "Not following anyone yet").waitFor();
  await checkScreen(page, "following-empty");
  await getButton(page, "Back").click();

  await getButton(page, "Back").click();
  await openTab(page, "Home");
  const memory = await postMemory(userA, "Closed the distance today.");
  await getButton(page, "Notifications, 1 new").click();
  await getButton(page, /Mei posted a new memory/).click();
  await expect(page).toHaveURL(`/memories/${memory.id}`);
  await expect(page.getByLabel("Add a comment")).toBeVisible();
});

test("acceptance 10: A blocks C, C's posts vanish, C cannot comment, and both follows go", async ({
  server,
  openApp,
}) => {
  const [userA, userC] = [await server.createUser("Mei"), await server.createUser("Cleo")];
  const memoryOfA = await postMemory(userA, "By Mei");
  await postMemory(userC, "By Cleo");
  await Promise.all([userA.call(api.followUser, withId(userC)), userC.call(api.followUser, withId(userA))]);
  const [pageA, pageC] = [await openApp(userA, "/square"), await openApp(userC, `/memories/${memoryOfA.id}`)];
  await pageC.getByLabel("Add a comment").fill("hey");

  await getVisibleText(pageA, "Cleo").click();
  await getButton(pageA, "Block or report").click();
  await getButton(pageA, "Block Cleo").click();
  await getButton(pageA, "Block").click();
  await getVisibleText(pageA, "By Mei").waitFor();
  await expect(pageA.getByText("By Cleo")).toHaveCount(0);

  await getButton(pageC, "Send comment").click();
  await getVisibleText(pageC, "This isn't here any more").waitFor();
  expect(await userA.call(api.getMemory, withId(memoryOfA))).toMatchObject({ commentCount: 0 });

  await pageA.goto("/me/blocked");
  await getButton(pageA, "Unblock Cleo").waitFor();
  await checkScreen(pageA, "block-list");
  await getButton(pageA, "Unblock Cleo").click();
  await getButton(pageA, "Unblock").click();
  await pageA.getByText("Cleo is unblocked.").waitFor();
  expect(await userA.call(api.getProfile, withId(userC))).toMatchObject({ isFollowed: false, followsMe: false });
});

test("a blocked user's follow, like and comment are undone, and the blocker's content goes", async ({
  server,
  openApp,
}) => {
  const [userA, userC] = [await server.createUser("Mei"), await server.createUser("Cleo")];
  const memory = await postMemory(userA, "By Mei");
  const page = await openApp(userC, `/users/${userA.id}`);
  // The three writes are held back, so that all are on screen before the first refusal.
  let releaseWrites: (value?: unknown) => void;
  const writesReleased = new Promise((resolve) => (releaseWrites = resolve));
  await page.route(/\/(follow|like|comments)$/, async (route) => {
    if (route.request().method() !== "GET") await writesReleased;
    await route.continue();
  });

  await getButton(page, "Follow Mei").click();
  await getButton(page, "Like, 0 likes").click();
  await getButton(page, "Comment").click();
  await page.getByLabel("Add a comment").fill("hey");
  await getButton(page, "Send comment").click();
  await getVisibleText(page, "Sending…").waitFor();
  await userA.call(api.blockUser, withId(userC));
  releaseWrites();

  await getVisibleText(page, "This isn't here any more").waitFor();
  await getButton(page, "Back").click();
  await expect(page.getByText("Mei")).toHaveCount(0);
  await userA.call(api.unblockUser, withId(userC));
  expect(await userC.call(api.getEngagement, withId(memory))).toEqual({
    likeCount: 0,
    commentCount: 0,
    likedByMe: false,
    followsAuthor: false,
  });
});

test("the feed keeps its position, and a pill leads to new memories", async ({ server, openApp }) => {
  const [author, other, reader] = await Promise.all(
    ["Theo", "小月亮呀", "Cleo"].map((nickname) => server.createUser(nickname)),
  );
  for (let index = 1; index <= 12; index++) await postMemory(index % 2 ? author : other, `Evening walk ${index}`);
  await reader.call(api.followUser, withId(author));
  const page = await openApp(reader, "/square");
  const [newestCard, middleCard] = [getVisibleText(page, "Evening walk 12"), getVisibleText(page, "Evening walk 6")];
  await newestCard.hover();
  await page.mouse.wheel(0, 700);
  await expect(middleCard).toBeInViewport();

  await page.getByRole("radio", { name: "Following" }).click();
  await expect(getVisibleText(page, "Evening walk 11")).toBeInViewport();
  await expect(middleCard).toHaveCount(0);
  await page.getByRole("radio", { name: "All" }).click();
  await expect(middleCard).toBeInViewport();
  await middleCard.click();
  server.clock.advanceTime(SECOND_MS);
  await postMemory(author, "The newest walk");
  await getButton(page, "Back").click();

  await getButton(page, "1 new memory").waitFor();
  await expect(middleCard).toBeInViewport();
  await checkScreen(page, "square");
  await getButton(page, "1 new memory").click();
  await expect(getVisibleText(page, "The newest walk")).toBeInViewport();
  await expect(getButton(page, "1 new memory")).toHaveCount(0);
});

test("the cached feed shows under the Offline banner when the server is unreachable", async ({ server, openApp }) => {
  const author = await server.createUser("Mei");
  await postMemory(author, "Saved for later");
  const page = await openApp(author, "/square");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("Saved for later");

  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket("**/api/socket", (socket) => socket.close());
  await page.reload();
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expect(getVisibleText(page, "Saved for later")).toBeVisible();
});

test("a like and a reply made offline show at once and arrive after reconnecting", async ({ server, openApp }) => {
  const [author, writer, reader] = await Promise.all(
    ["Mei", "ليلى", "Cleo"].map((nickname) => server.createUser(nickname)),
  );
  const memory = await postMemory(author, "We missed the last ferry and got this instead.");
  await postComment(
    author,
    memory,
    "The little one past the lighthouse. Go in May!",
    await postComment(writer, memory, "Which island? 🌙"),
  );
  const page = await openApp(reader, `/memories/${memory.id}`);
  await getButton(page, "Reply to ليلى").click();
  await page.context().setOffline(true);
  await getVisibleText(page, "Offline").waitFor();

  await getButton(page, "Like, 0 likes").click();
  await page.getByLabel("Add a comment").fill("I was wondering too");
  await getButton(page, "Send comment").click();
  await expect(getButton(page, "Unlike, 1 like")).toBeVisible();
  await getVisibleText(page, "Sending…").waitFor();
  await checkScreen(page, "comments");

  await page.context().setOffline(false);
  await expect(getButton(page, "3 comments")).toBeVisible();
  await expect(getVisibleText(page, "I was wondering too")).toHaveCount(1);
  await getButton(page, "Who liked").click();
  await expect(page.getByRole("link", { name: /^Cleo.*Joined/ })).toBeVisible();
  await checkScreen(page, "likes");
});

test("Enter that accepts an input method's text does not send the comment", async ({ server, openApp }) => {
  const author = await server.createUser("Mei");
  const memory = await postMemory(author);
  const page = await openApp(author, `/memories/${memory.id}`);
  const input = page.getByLabel("Add a comment");
  await input.focus();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Input.imeSetComposition", { text: "明日", selectionStart: 2, selectionEnd: 2 });
  await devTools.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 229 });
  await devTools.send("Input.insertText", { text: "明日" });
  await expect(input).toHaveValue("明日");

  await input.press("Enter");
  await expect(getButton(page, "1 comment")).toBeVisible();
  expect((await author.call(api.listComments, withId(memory))).items).toMatchObject([{ text: "明日" }]);
});

test("a reported comment reaches a moderator, who takes it down and bars its writer", async ({ server, openApp }) => {
  const [moderator, writer] = [
    await server.createUser("Ana", { email: "ana@example.com" }),
    await server.createUser("Rex"),
  ];
  const memory = await postMemory(writer);
  await postComment(writer, memory, "Cheap rings, message me for the link");
  const page = await openApp(moderator, `/memories/${memory.id}`);
  await getButton(page, "More about Rex's comment").click();
  await getButton(page, "Report comment").click();
  await getButton(page, "Spam or a scam").click();
  await page.getByText("A moderator will take a look").waitFor();

  await page.goto("/me/moderation");
  await getButton(page, "Take action").waitFor();
  await checkScreen(page, "moderation");
  await getButton(page, "Take action").click();
  await getButton(page, "Take down and bar").click();
  await getButton(page, "Confirm").click();
  await getVisibleText(page, "All clear").waitFor();
  await page.getByRole("radio", { name: "Barred" }).click();
  await expect(getButton(page, "Lift bar on Rex")).toBeVisible();
  expect((await writer.call(api.listComments, withId(memory))).items).toEqual([]);
});
