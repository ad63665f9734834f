import type { SignInResult } from "@moonthread/core/base";
import { useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { ApiClient } from "@/api/ApiClient";
import { Mark } from "@/components/brand/Mark";
import { Entrance } from "@/components/ui/motion/Entrance";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useAppDependencies } from "@/hooks/useAppDependencies";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useSessionManager } from "@/hooks/useSession";
import { pendingInviteCode } from "@/services/pendingInvite";
import { fonts, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { SocialSignIn } from "./SocialSignIn";

export function SignInScreen(): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { network } = useAppDependencies();
  const client = useMemo(() => new ApiClient(network), [network]);
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  useHardwareBack(isCodeSent, () => setIsCodeSent(false));
  const hasInvite = useSyncExternalStore(pendingInviteCode.subscribe, pendingInviteCode.getValue) !== undefined;
  const sessionManager = useSessionManager();
  const startSession = (session: SignInResult): Promise<void> => sessionManager.startSession(session);

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <Entrance style={styles.mark}>
          <Mark height={Math.min(240, height * 0.29)} />
        </Entrance>
        <Entrance index={1}>
          <Text role="heading" allowFontScaling={false} style={[styles.name, { color: colors.textMain }]}>
            Moonthread
          </Text>
          <Typography color="textSecond" centered>
            {hasInvite ? "Your partner has invited you. Sign in to pair." : "One thread for the two of you."}
          </Typography>
        </Entrance>
        <View style={styles.form}>
          {isCodeSent ? (
            <CodeStep
              onSignedIn={startSession}
              client={client}
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailStep client={client} email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
          )}
          {!isCodeSent && <SocialSignIn client={client} onSignedIn={startSession} />}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingBottom: spacing.xxl },
  mark: { marginHorizontal: -spacing.page },
  name: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 56, textAlign: "center" },
  form: { width: "100%", maxWidth: 400, alignSelf: "center", gap: spacing.md, marginTop: spacing.md },
});
