import { rewrapBlobKeys } from "../media/masterKey";
import { runCommand } from "./runCommand";

await runCommand(async (database, { keyring }) => {
  const rewrappedCount = await rewrapBlobKeys(database, keyring);
  console.log(`Wrapped ${rewrappedCount} file keys with MASTER_KEY. No file needs PREVIOUS_MASTER_KEY any more.`);
});
