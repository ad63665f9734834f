import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { TextField } from "@/components/ui/TextField";
import { useAccount } from "@/hooks/useAccount";
import { openConversation, type OpenConversation } from "@/services/assistant/assistantState";
import { ROLE_SUGGESTIONS } from "@/services/assistant/introductions";
import { spacing } from "@/theme/tokens";

interface Props {
  conversation: OpenConversation;
  error: string | undefined;
}

export function RoleField({ conversation, error }: Props): ReactNode {
  const account = useAccount();
  const setRoleName = (roleName: string): void => openConversation(account, { ...conversation, roleName });
  return (
    <View style={styles.field}>
      <TextField
        label="Role name"
        placeholder="Anyone you like"
        value={conversation.roleName ?? ""}
        onChangeText={setRoleName}
        error={error}
        returnKeyType="done"
      />
      <View style={styles.suggestions}>
        {ROLE_SUGGESTIONS.map((roleName) => (
          <Chip key={roleName} label={roleName} onPress={() => setRoleName(roleName)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
