import { useFocusEffect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/utils/navigation";

// In a browser's pop-up this passes the result to the opener, which closes the pop-up. On Android the router receives
// the redirect as well as the auth session, so this screen only steps back.
function finishRedirect(): void {
  if (maybeCompleteAuthSession().type !== "success") navigateBack();
}

export function AuthCallbackScreen(): ReactNode {
  useFocusEffect(finishRedirect);
  return (
    <Screen>
      <ThreadLoader style={styles.loader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loader: { margin: "auto" },
});
