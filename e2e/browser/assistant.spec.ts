import { createAnniversary } from "@moonthread/backend/test/support/anniversaries";
import { completeExchange, getRemainingCount, spendMessages } from "@moonthread/backend/test/support/assistant";
import { startMockProvider, type MockProvider } from "@moonthread/backend/test/support/mockProvider";
import { getDateInZone } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { getComposer } from "../support/chat";
import { checkScreen } from "../support/checkScreen";
import { test as base, expect } from "../support/fixtures";

const test = base.extend<{ provider: MockProvider }>({
  async provider({}, provide) {
    const provider = await startMockProvider();
    await provide(provider);
    provider.stop();
  },
  serverOptions: ({ provider }, provide) => provide({ environment: provider.environment }),
});

// Far from midnight, when the daily count restarts.
test.beforeEach(({ server }) => server.clock.setTime(`${getDateInZone(new Date(), "UTC")}T12:00:00Z`));

const getQuestionInput = (page: Page) => page.getByRole("textbox", { name: "Ask anything" });
const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const getReplies = (page: Page) => page.getByTestId("assistant-reply");

async function sendQuestion(page: Page, text: string) {
  await getQuestionInput(page).fill(text);
  await getButton(page, "Send").click();
}

async function resumeConversation(page: Page, title: RegExp) {
  await getButton(page, "History").click();
  await getButton(page, title).click();
}

test("acceptance 11: the role reaches the provider on every turn, and the 51st message is refused", async ({
  server,
  provider,
  openApp,
}) => {
  const user = await server.createUser();
  await spendMessages(user, provider, 48);
  const page = await openApp(user);
  await getButton(page, "Assistant").click();
  await page.getByRole("radio", { name: "Role-play" }).click();
  await sendQuestion(page, "Is this seat taken?");
  await expect(page.getByText("Give the assistant a role to play.")).toBeVisible();
  await checkScreen(page, "assistant-role");
  await page.getByRole("textbox", { name: "Role name" }).fill("shy classmate");

  for (const [question, reply] of [
    ["Is this seat taken?", "*moves a pile of books* Oh, no. It's yours, if you want it."],
    ["What are you reading?", "Just some poems. You'd probably find them boring."],
  ] as const) {
    await sendQuestion(page, question);
    const call = await provider.takeCall();
    expect(call.body.messages[0]?.content).toContain('{"roleName":"shy classmate"}');
    call.finishReply(reply);
  }
  await expect(getVisibleText(page, "0 of 50 messages left today")).toBeVisible();

  await sendQuestion(page, "Read me one?");
  await expect(page.getByText("You've reached today's limit of 50 messages.")).toBeVisible();
  await expect(getQuestionInput(page)).toHaveValue("Read me one?");
  await expect(getReplies(page)).toHaveCount(2);
  await checkScreen(page, "assistant-limit");
});

test("a reply continues in its own conversation while another is open", async ({ server, provider, openApp }) => {
  const user = await server.createUser();
  await completeExchange(user, provider, "We argue about dishes", "Take turns.");
  const page = await openApp(user, "/assistant");
  await page.getByRole("radio", { name: "Story" }).click();
  await sendQuestion(page, "a tale about a fox");
  const story = "A small fox followed a red thread to the moon.";
  const chunks = story.split(/(?= )/);
  const call = await provider.takeCall();
  for (const chunk of chunks.slice(0, 3)) call.sendText(chunk);
  await expect(getReplies(page)).toHaveText(["A small fox"]);

  await resumeConversation(page, /^We argue/);
  for (const chunk of chunks.slice(3)) call.sendText(chunk);
  call.finishReply();
  await expect(getVisibleText(page, "48 of 50 messages left today")).toBeVisible();
  await expect(getReplies(page)).toHaveText(["Take turns."]);

  await resumeConversation(page, /^a tale about/);
  await expect(getReplies(page)).toHaveText([story]);
  await expect(page.getByRole("radio", { name: "Story", checked: true })).toBeInViewport();
});

test("Stop closes the provider's request and keeps the text so far", async ({ server, provider, openApp }) => {
  const page = await openApp(await server.createUser(), "/assistant");
  await getButton(page, "We keep having the same argument").click();
  const call = await provider.takeCall();
  call.sendText("Start with");
  await expect(getReplies(page)).toHaveText(["Start with"]);
  await getButton(page, "Stop").click();
  await call.closed;
  await expect(getButton(page, "Copy")).toBeVisible();
  await expect(getReplies(page)).toHaveText(["Start with"]);
});

test("a suggestion fills the chat's draft", async ({ server, provider, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/assistant");
  await page.getByRole("radio", { name: "Conversation tips" }).click();
  await sendQuestion(page, "Our calls have turned into “how was your day”. Help?");
  (await provider.takeCall()).finishReply(
    "Ask about **one moment**, not the whole day.\n1. Go first.\n2. Leave a pause.\n\n> What almost made you text me today?\n> Which hour would you do again?",
  );
  await getButton(page, "Copy").waitFor();
  await checkScreen(page, "assistant-reply");
  await getButton(page, "Use in chat: Which hour would you do again?").click();
  await expect(getComposer(page)).toHaveValue("Which hour would you do again?");
});

test("the seek-help notice shows with the provider down, and stays after Try again", async ({
  server,
  provider,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), "/assistant");
  await sendQuestion(page, "I don't want to be here anymore");
  (await provider.takeCall()).response.destroy();
  await expect(getVisibleText(page, "The assistant is unavailable, try again")).toBeVisible();
  await expect(getButton(page, "Find A Helpline")).toBeVisible();
  await checkScreen(page, "assistant-notice");

  await getButton(page, "Try again").click();
  (await provider.takeCall()).finishReply("Are you safe right now?");
  await expect(getVisibleText(page, "49 of 50 messages left today")).toBeVisible();
  await page.reload();
  await resumeConversation(page, /^I don't want/);
  await expect(getReplies(page)).toHaveText(["Are you safe right now?"]);
  await expect(getButton(page, "Find A Helpline")).toHaveCount(1);
});

test("Enter that accepts an input method's candidate asks nothing", async ({ server, provider, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, "/assistant");
  await getQuestionInput(page).fill("明日");
  await getQuestionInput(page).dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await expect(getQuestionInput(page)).toHaveValue("明日");
  expect(await getRemainingCount(user)).toBe(50);
  await getQuestionInput(page).press("Enter");
  (await provider.takeCall()).finishReply("はい");
  await expect(getReplies(page)).toHaveText(["はい"]);
});

test("the check-in asks three questions and sends the answers", async ({ server, provider, openApp }) => {
  const page = await openApp(await server.createUser(), "/assistant");
  await getVisibleText(page, "50 of 50 messages left today").waitFor();
  await checkScreen(page, "assistant-intro");
  await getButton(page, /^Check in/).click();
  await getButton(page, "A little distant").click();
  await checkScreen(page, "assistant-check-in");
  for (const name of ["Making plans", "Time together", "Ask the assistant"]) await getButton(page, name).click();
  const call = await provider.takeCall();
  call.finishReply("Thank you.");
  expect(call.body.messages[1]?.content).toContain("I'd like more time together.");
});

test("planning an anniversary shares it with the provider", async ({ server, provider, openApp }) => {
  const user = await server.createUser();
  const { id } = await createAnniversary(user, { title: "Lantern night" });
  const page = await openApp(user, `/assistant?anniversaryId=${id}`);
  await getVisibleText(page, "Lantern night").waitFor();
  await checkScreen(page, "assistant-plan");
  await getButton(page, "Help me plan this day").click();
  const call = await provider.takeCall();
  call.finishReply("Make a lantern.");
  expect(call.body.messages[0]?.content).toContain("Lantern night");
});

test("one conversation or the whole history can be deleted", async ({ server, provider, openApp }) => {
  const user = await server.createUser();
  await completeExchange(user, provider, "We argue about dishes", "Take turns.");
  await completeExchange(user, provider, "给我讲一个关于月亮的故事", "从前", { mode: "story" });
  const page = await openApp(user, "/assistant/history");
  await getButton(page, /^We argue/).waitFor();
  await checkScreen(page, "assistant-history");
  await getButton(page, "Delete: We argue about dishes").click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, /^Delete: /)).toHaveCount(1);
  await getButton(page, "Clear").click();
  await getButton(page, "Clear history").click();
  await expect(page.getByText("No conversations yet")).toBeVisible();
});
