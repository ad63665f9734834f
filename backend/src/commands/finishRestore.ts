// The operator runs this once after restoring a backup, before starting the servers.
import { resetChatEpochs } from "../chat/epoch";
import { runCommand } from "./runCommand";

await runCommand(async (database) => {
  await resetChatEpochs(database);
  console.log("The restore is finished. Every device will load its chat afresh.");
});
