import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";

import { DeletionConsequences } from "./DeletionConsequences";
import { DeletionSignIn } from "./DeletionSignIn";

export function DeleteAccountScreen(): ReactNode {
  const [isSigningIn, setIsSigningIn] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Delete account" />}>
      {isSigningIn ? (
        <DeletionSignIn onClose={() => setIsSigningIn(false)} />
      ) : (
        <ScrollBody>
          <FramedCard style={styles.card}>
            <Typography variant="eyebrow" color="textSecond">
              Before you go
            </Typography>
            <Typography variant="heading">Take it with you</Typography>
            <Typography color="textSecond">
              Save your memories, chat and albums as a keepsake that needs no account.
            </Typography>
            <Button label="Export first" icon={Download} onPress={() => router.push("/me/export")} />
          </FramedCard>
          <DeletionConsequences />
          <Button label="Continue to delete" variant="outlined" onPress={() => setIsSigningIn(true)} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
