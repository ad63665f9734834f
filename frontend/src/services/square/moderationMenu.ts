import type { api, Report, ReportTargetType, RouteBody } from "@moonthread/core/base";
import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldBan from "lucide-react-native/icons/shield-ban";

import { chooseOption, confirmAction } from "@/services/dialogs";

export type Resolution = RouteBody<typeof api.resolveReport>;

const TAKEDOWN_CONSEQUENCES: Record<ReportTargetType, string> = {
  memory: "The memory leaves the Square for good. Its author keeps it.",
  comment: "The comment and its replies are deleted for good.",
  album: "The album turns private for good. Its members keep it.",
  profile: "The nickname and the picture are removed.",
};

/** Asks what to do about a report, then for a confirmation. Undefined when the moderator cancels either. */
export async function chooseResolution({ author, targetType }: Report): Promise<Resolution | undefined> {
  const resolution = await chooseOption<Resolution>("Take action", [
    { value: { takeDown: true }, title: `Take down this ${targetType}`, icon: EyeOff },
    { value: { barAuthor: true }, title: `Bar ${author.nickname} from public posting`, icon: Ban },
    { value: { takeDown: true, barAuthor: true }, title: "Take down and bar", icon: ShieldBan, destructive: true },
  ]);
  if (!resolution) return undefined;
  const consequences = [
    resolution.takeDown && TAKEDOWN_CONSEQUENCES[targetType],
    resolution.barAuthor && `${author.nickname} can't post or comment publicly until a moderator lifts the bar.`,
    "They're told that a moderator acted, but not which one.",
  ].filter((consequence) => typeof consequence === "string");
  return (await confirmAction({ title: "Go ahead?", consequences, confirmLabel: "Confirm" })) ? resolution : undefined;
}
