import { verifyStoredFiles } from "../media/verification";
import { runCommand } from "./runCommand";

await runCommand(async (database, storage) => {
  const { partCount, faults } = await verifyStoredFiles(database, storage);
  for (const { objectKey, variant, detail } of faults) console.error(`File ${objectKey} (${variant}): ${detail}`);
  console.log(`Checked ${partCount} stored parts; ${faults.length} failed.`);
  if (faults.length > 0) process.exitCode = 1;
});
