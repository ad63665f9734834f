import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="We've lost the thread"
        message="This link doesn't lead anywhere in Moonthread."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
