import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { Avatar } from "@/components/ui/Avatar";
import { useCouple } from "@/hooks/useCouple";
import { useMe } from "@/hooks/useMe";

/** Home's two avatars and the thread between them. */
export function CoupleThread(): ReactNode {
  const me = useMe();
  const couple = useCouple();
  return (
    <View style={styles.row}>
      <Avatar user={me} tone="me" size={48} />
      <ThreadKnot width={104} state={couple ? "tied" : "loose"} />
      {couple && <Avatar user={couple.partner} tone="partner" size={48} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
