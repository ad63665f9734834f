import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { useMe, useUpdateMe } from "@/hooks/useMe";
import { showErrorToast } from "@/services/toasts";

export function PresenceSwitch(): ReactNode {
  const { sharesPresence } = useMe();
  const update = useUpdateMe();
  const pendingValue = update.isPending ? update.variables.sharesPresence : undefined;
  return (
    <SwitchRow
      icon={Radio}
      title="Show when I'm here"
      detail="Your partner sees your presence and local time."
      value={pendingValue ?? sharesPresence}
      onChange={(value) => update.mutate({ sharesPresence: value }, { onError: showErrorToast })}
    />
  );
}
