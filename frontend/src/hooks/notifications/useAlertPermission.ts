import { useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useAppDependencies } from "@/hooks/useAppDependencies";
import { alertPermission, requestAlertPermission } from "@/services/notifications/alertPermission";
import type { AlertPermission } from "@/services/notifications/PushService";

export function useAlertPermission(): { permission: AlertPermission | undefined; requestPermission(): void } {
  const account = useAccount();
  const { pushService } = useAppDependencies();
  return {
    permission: useSyncExternalStore(alertPermission.subscribe, alertPermission.getValue),
    requestPermission: () => void requestAlertPermission(account, pushService),
  };
}
