import type { ReactNode } from "react";
import { Platform } from "react-native";

import { AccountNavigator } from "@/components/shell/AccountNavigator";
import { AccountProviders } from "@/components/shell/AccountProviders";

/** On a phone, a screen opened by a link has the tabs underneath it, so the system's Back leads into the app. */
export const unstable_settings = { anchor: Platform.select({ native: "(tabs)" }) };

export default function AccountLayout(): ReactNode {
  return (
    <AccountProviders>
      <AccountNavigator />
    </AccountProviders>
  );
}
