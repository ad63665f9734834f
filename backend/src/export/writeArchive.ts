import type { Collection, CollectionSummary } from "./Collection";
import { listAlbumCollections } from "./collections/albums";
import { createAnniversaryCollection } from "./collections/anniversaries";
import { listAssistantCollections } from "./collections/assistant";
import { listChatCollections } from "./collections/chats";
import { createMemoryCollection } from "./collections/memories";
import type { ExportScope } from "./ExportScope";
import { writeAssets } from "./keepsake/assets";
import { renderCoverPage } from "./keepsake/coverPage";
import { findExportedCouple, writeProfile } from "./profile";
import { writeCollection } from "./writeCollection";
import type { ZipWriter } from "./ZipWriter";

async function listCollections(scope: ExportScope): Promise<Collection[]> {
  const chats = await listChatCollections(scope);
  if (scope.chatId) return chats;
  return [
    createMemoryCollection(scope),
    createAnniversaryCollection(scope),
    ...chats,
    ...(await listAlbumCollections(scope)),
    ...(await listAssistantCollections(scope)),
  ];
}

/** docs/accounts.md describes the layout. */
export async function writeArchive(scope: ExportScope, zip: ZipWriter): Promise<void> {
  await writeAssets(zip);
  // One chat's export may be given to the former partner, so it says nothing of a later couple.
  const couple = scope.chatId ? undefined : await findExportedCouple(scope);
  if (!scope.chatId) await writeProfile(scope, zip, couple);
  const summaries: CollectionSummary[] = [];
  for (const collection of await listCollections(scope)) summaries.push(await writeCollection(scope, zip, collection));
  await zip.addEntry("index.html", renderCoverPage(scope, couple, summaries));
  zip.finishArchive();
}
