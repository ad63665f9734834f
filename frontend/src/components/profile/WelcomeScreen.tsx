import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useSessionManager } from "@/hooks/useSession";
import { spacing } from "@/theme/tokens";

import { ProfileForm } from "./ProfileForm";

/** Profile set-up for a new account. */
export function WelcomeScreen(): ReactNode {
  const sessionManager = useSessionManager();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <MoonAndStars size={64} />
          <Typography role="heading" variant="serifTitle" centered>
            Lovely to meet you
          </Typography>
          <Typography color="textSecond" centered>
            Your partner and people on the Square will see this name and picture.
          </Typography>
        </View>
        <ProfileForm submitLabel="Continue" />
        <Button label="Use another account" variant="plain" compact onPress={() => void sessionManager.signOut()} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", width: "100%", maxWidth: 440, alignSelf: "center" },
  introduction: { alignItems: "center", gap: spacing.sm },
});
