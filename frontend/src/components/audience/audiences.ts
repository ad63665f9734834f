import type { Visibility } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import Globe from "lucide-react-native/icons/globe";
import Heart from "lucide-react-native/icons/heart";
import Lock from "lucide-react-native/icons/lock";

/** How each visibility looks, everywhere. */
export const AUDIENCES: Record<Visibility, { icon: LucideIcon; label: string }> = {
  private: { icon: Lock, label: "Only me" },
  partner: { icon: Heart, label: "Just us" },
  public: { icon: Globe, label: "Everyone" },
};

/** `partnerName` is undefined when the user is unpaired. */
export function describeAudience(visibility: Visibility, partnerName: string | undefined): string {
  switch (visibility) {
    case "private":
      return partnerName ? `Private. ${partnerName} won't know it exists.` : "Private. No one else can see it.";
    case "partner":
      return partnerName ? `You and your partner, ${partnerName}.` : "Pair with your partner to share this.";
    case "public":
      return "Public, on the Square and your profile.";
  }
}
