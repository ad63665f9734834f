import type { ReactNode } from "react";

import { AccountNavigator } from "@/components/shell/AccountNavigator";
import { AccountProviders } from "@/components/shell/AccountProviders";

/** A screen opened by a link has the tabs underneath it, so Back leads into the app. */
export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout(): ReactNode {
  return (
    <AccountProviders>
      <AccountNavigator />
    </AccountProviders>
  );
}
