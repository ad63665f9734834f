import { api } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Share, StyleSheet, View } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { copyText } from "@/services/clipboard";
import { confirmAction } from "@/services/dialogs";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";

export function InviteCodeCard(): ReactNode {
  const { client, queryClient } = useAccount();
  const { inviteCode } = useMe();
  const rotation = useMutation({
    mutationFn: () => client.call(api.rotateInviteCode),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
    onError: showErrorToast,
  });

  async function shareInvite(): Promise<void> {
    const link = `${client.serverUrl}/invite/${inviteCode}`;
    try {
      await Share.share({ message: `Pair with me on Moonthread. My code is ${inviteCode}: ${link}` });
    } catch (error) {
      // Most desktop browsers have no share sheet. An AbortError means that the user closed it.
      if ((error as Error).name !== "AbortError") await copyText(link, "Invite link copied");
    }
  }

  async function replaceCode(): Promise<void> {
    const message = "The code and links that you've already shared will stop working.";
    if (await confirmAction({ title: "Get a new code?", message, confirmLabel: "Replace my code" })) rotation.mutate();
  }

  return (
    <FramedCard plain style={styles.card}>
      <Typography variant="eyebrow" color="textSecond" centered>
        Your code
      </Typography>
      <Typography testID="invite-code" variant="code" centered selectable>
        {inviteCode}
      </Typography>
      <View style={styles.actions}>
        <Button label="Share invite" icon={ShareIcon} compact onPress={shareInvite} style={styles.action} />
        <Button
          label="Copy"
          icon={Copy}
          variant="outlined"
          compact
          onPress={() => copyText(inviteCode, "Code copied")}
          style={styles.action}
        />
      </View>
      <IconButton
        icon={RefreshCw}
        label="Get a new code"
        color="textQuiet"
        onPress={replaceCode}
        style={styles.replace}
      />
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
  replace: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
