import { api, ApiError, type MediaRef } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";

import { requestSavePermission, SAVE_LOCATION, saveFromUrl } from "./deviceLibrary";
import { explainDeniedPermission } from "./permissions";

function showOutcome(itemCount: number, errors: unknown[]): void {
  if (errors.length === 0) {
    const subject = itemCount === 1 ? "Saved" : `Saved ${formatCount(itemCount, "item")}`;
    return showToast(`${subject} to ${SAVE_LOCATION}`, { tone: "success" });
  }
  const subject = itemCount === 1 ? "This" : `${errors.length} of ${itemCount}`;
  const advice = errors[0] instanceof ApiError ? errors[0].message : "Check your connection and free space.";
  showToast(`${subject} couldn't be saved. ${advice}`, { tone: "error" });
}

/** Saves the best copy of each item that this user may have. It reports the outcome itself. */
export async function saveToDevice({ client }: Account, items: readonly MediaRef[]): Promise<void> {
  if (!(await requestSavePermission())) return explainDeniedPermission("Photos");
  showToast("Saving…");
  const errors: unknown[] = [];
  for (const { objectKey } of items) {
    try {
      const { url } = await client.call(api.getMediaLink, { params: { objectKey }, query: { variant: "original" } });
      await saveFromUrl(url);
    } catch (error) {
      errors.push(error);
    }
  }
  showOutcome(items.length, errors);
}
