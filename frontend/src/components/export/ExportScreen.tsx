import { api } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import BookHeart from "lucide-react-native/icons/book-heart";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { Illustration } from "@/components/brand/Illustration";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { spacing } from "@/theme/tokens";

import { ExportAction } from "./ExportAction";
import { ExportContents } from "./ExportContents";

export function ExportScreen(): ReactNode {
  const { chatId } = useLocalSearchParams<{ chatId?: string }>();
  const { client } = useAccount();
  const query = useQuery({
    queryKey: [...queryKeys.storage, "export", chatId],
    queryFn: ({ signal }) => client.call(api.getExportSummary, { query: { chatId }, signal }),
    staleTime: 0,
  });
  const summary = query.data;

  return (
    <Screen header={<ScreenHeader title={chatId ? "Export this chat" : "Export everything"} />}>
      <ScrollBody>
        {summary ? (
          <>
            <View style={styles.introduction}>
              <Illustration icon={BookHeart} />
              <Typography variant="serifTitle" centered>
                Yours to keep
              </Typography>
              <Typography color="textSecond" centered style={styles.description}>
                Every word, photo and video in one ZIP file, with a keepsake that opens in any browser.
              </Typography>
            </View>
            <ExportAction chatId={chatId} summary={summary} />
            <ExportContents summary={summary} isChatOnly={chatId !== undefined} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: spacing.sm },
  description: { maxWidth: 340 },
});
