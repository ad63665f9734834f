import type { Account } from "@/services/account/Account";
import { showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";

import type { LocalFile } from "../LocalFile";
import { deleteFileAtUri } from "../localFileStore";
import { checkSelection, FileRefusal } from "./limits";
import type { ImportRequest, PickedAsset, VisualKind } from "./PickedAsset";
import { prepareFile } from "./prepareFile";

function getKind(asset: PickedAsset, allowedKinds: readonly VisualKind[]): VisualKind {
  const kind = allowedKinds.find((candidate) => asset.contentType.startsWith(`${candidate}/`));
  if (kind) return kind;
  const nouns = allowedKinds.map((candidate) => (candidate === "image" ? "photo" : "video"));
  throw new FileRefusal(`isn't a ${nouns.join(" or ")}.`);
}

function describeFailure(asset: PickedAsset, error: unknown): string {
  const reason = error instanceof FileRefusal ? error.message : "couldn't be added. This device may be out of space.";
  return `${asset.fileName ?? "That file"} ${reason}`;
}

function showFailures([firstMessage, ...otherMessages]: string[]): void {
  if (!firstMessage) return;
  const otherCount = formatCount(otherMessages.length, "other file was", "other files were");
  showToast(otherMessages.length > 0 ? `${firstMessage} ${otherCount} left out too.` : firstMessage, { tone: "error" });
}

/** Stores each acceptable asset and reports the others. One at a time, because a decoded photo takes 50 MB or more. */
export async function importAssets(
  account: Account,
  assets: PickedAsset[],
  request: ImportRequest,
): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  const failureMessages: string[] = [];
  for (const asset of assets) {
    try {
      const kind = getKind(asset, request.kinds);
      checkSelection(files, kind, request);
      const file = await prepareFile(account.userId, asset, kind, request.purpose);
      files.push(file);
      request.onFileReady?.(file);
    } catch (error) {
      failureMessages.push(describeFailure(asset, error));
    }
    deleteFileAtUri(asset.uri);
  }
  showFailures(failureMessages);
  return files;
}
