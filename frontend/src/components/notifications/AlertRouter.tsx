import * as Linking from "expo-linking";
import { router, usePathname } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { Platform } from "react-native";

import { useAppDependencies } from "@/hooks/useAppDependencies";
import { inAppAlerts } from "@/services/notifications/inAppAlerts";
import { hideToastForPath, showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";
import { navigateToTab } from "@/utils/navigation";

const CHAT_PATH = "/chat";
const LIST_PATH = "/notifications";

function openAlertTarget(path: string): void {
  // Opening a tab above a stacked screen would mount a second copy of every tab.
  if (path === CHAT_PATH && router.canDismiss()) router.dismissAll();
  // In a browser, opening a link would reload the page.
  if (Platform.OS === "web") router.navigate(path);
  else void Linking.openURL(Linking.createURL(path));
}

/**
 * Opens the target of a tapped alert, and shows as a toast the alerts that the system did not show. It mounts once the
 * session and the router are ready, which is when the tap that launched the app is handled.
 */
export function AlertRouter(): null {
  const { pushService } = useAppDependencies();
  const alerts = useSyncExternalStore(inAppAlerts.subscribe, inAppAlerts.getValue);
  const pathname = usePathname();

  useEffect(() => pushService.onOpen(({ path }) => openAlertTarget(path)), [pushService]);

  useEffect(() => hideToastForPath(pathname), [pathname]);

  useEffect(() => {
    const [firstAlert] = alerts;
    if (!firstAlert) return;
    inAppAlerts.setValue([]);
    const summary = { title: `You have ${formatCount(alerts.length, "new notification")}`, path: LIST_PATH };
    const { title, path } = alerts.length === 1 ? firstAlert : summary;
    const targetPaths = path === CHAT_PATH ? [path] : [path.replace(/\?.*/, ""), LIST_PATH];
    const onPress = (): void => (path === CHAT_PATH ? navigateToTab(path) : router.navigate(path));
    if (!targetPaths.includes(pathname))
      showToast(title, { position: "top", targetPaths, action: { label: "View", onPress } });
  }, [alerts, pathname]);

  return null;
}
