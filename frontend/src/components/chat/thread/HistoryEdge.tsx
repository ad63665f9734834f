import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Button } from "@/components/ui/Button";
import { Typography } from "@/components/ui/Typography";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { Submission } from "@/hooks/useSubmission";

/** One end of the loaded history. Every state has the same height, so that a change moves no message. */
export function HistoryEdge({ hasMore, pageLoad }: { hasMore: boolean; pageLoad: Submission<[]> }): ReactNode {
  const { isReadOnly } = useThreadContext();
  const isOffline = useIsOffline();

  function renderContent(): ReactNode {
    if (!hasMore) return <ThreadKnot width={96} state={isReadOnly ? "loose" : "tied"} />;
    if (isOffline) {
      return (
        <Typography variant="caption" color="textSecond" centered>
          Connect to load more messages
        </Typography>
      );
    }
    if (pageLoad.isPending) return <ThreadLoader />;
    return <Button label="Load more messages" variant="plain" compact onPress={pageLoad.submit} />;
  }

  return <View style={styles.edge}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  edge: { height: 64, alignItems: "center", justifyContent: "center" },
});
