import { api, type ReportReason, type ReportTarget } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { chooseOption } from "@/services/dialogs";
import { showErrorToast, showToast, showToastWhilePending } from "@/services/toasts";

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: "Harassment or hate",
  privacy: "Shared without consent",
  explicit: "Sexual or violent content",
  spam: "Spam or a scam",
  other: "Something else",
};

/** Asks for a reason, sends the report and shows the outcome. */
export async function reportContent({ client }: Account, target: ReportTarget): Promise<void> {
  const options = Object.entries(REPORT_REASON_LABELS).map(([value, title]) => ({
    value: value as ReportReason,
    title,
  }));
  const reason = await chooseOption(`Why are you reporting this ${target.targetType}?`, options);
  if (!reason) return;
  try {
    await showToastWhilePending("Sending your report…", client.call(api.createReport, { body: { ...target, reason } }));
    showToast("Thank you. A moderator will take a look. Your name isn't shown to anyone.");
  } catch (error) {
    showErrorToast(error);
  }
}
