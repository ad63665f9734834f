import { reloadAppAsync } from "expo";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SystemThemeProvider } from "@/theme/SystemThemeProvider";

/** The root error boundary. It renders outside the root providers. */
export function CrashScreen(): ReactNode {
  return (
    <SystemThemeProvider>
      <Screen>
        <EmptyState
          icon={CloudRain}
          title="Something went wrong"
          message="Your drafts and unsent items are still on this device."
          action={{ label: "Reopen Moonthread", onPress: () => void reloadAppAsync() }}
        />
      </Screen>
    </SystemThemeProvider>
  );
}
