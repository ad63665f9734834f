import { api, type Report } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { refreshQueries } from "@/api/refreshQueries";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { TimeAgo } from "@/components/ui/TimeAgo";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { chooseResolution, type Resolution } from "@/services/square/moderationMenu";
import { REPORT_REASON_LABELS } from "@/services/square/reporting";
import { showErrorToast } from "@/services/toasts";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatCount } from "@/utils/format";

import { PersonAvatar } from "./PersonAvatar";

function openTarget({ targetType, targetId, memoryId }: Report): void {
  const paths = {
    memory: `/memories/${targetId}`,
    comment: `/memories/${memoryId}?commentId=${targetId}`,
    album: `/albums/${targetId}`,
    profile: `/users/${targetId}`,
  };
  router.push(paths[targetType]);
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { client, queryClient } = useAccount();
  const { colors } = useTheme();
  const { mutate: resolveReport, isPending } = useMutation({
    mutationFn: (body: Resolution) => client.call(api.resolveReport, { params: { id: report.id }, body }),
    onError: showErrorToast,
    onSettled: () => refreshQueries(queryClient),
  });

  async function takeAction(): Promise<void> {
    const resolution = await chooseResolution(report);
    if (resolution) resolveReport(resolution);
  }

  return (
    <Card>
      <View style={styles.summary}>
        <Typography variant="eyebrow" color="textSecond">
          {report.targetType} · {formatCount(report.reportCount, "report")} · <TimeAgo instant={report.createdAt} />
        </Typography>
        <Typography variant="bodyStrong">
          {report.reasons.map((reason) => REPORT_REASON_LABELS[reason]).join(" · ")}
        </Typography>
      </View>
      <Touchable
        role="link"
        feedback="fade"
        onPress={() => openTarget(report)}
        style={[styles.target, { backgroundColor: colors.input }]}
      >
        <PersonAvatar user={report.author} size={32} />
        <View style={styles.targetText}>
          <Typography variant="smallStrong">{report.author.nickname}</Typography>
          <Typography variant="small" color="textSecond" numberOfLines={5}>
            {report.targetType === "profile" || report.text === "" ? `Open this ${report.targetType}` : report.text}
          </Typography>
        </View>
        <ChevronRight size={18} color={colors.textQuiet} />
      </Touchable>
      <View style={styles.buttons}>
        <Button
          label="Dismiss"
          variant="outlined"
          compact
          disabled={isPending}
          onPress={() => resolveReport({})}
          style={styles.button}
        />
        <Button
          label="Take action"
          compact
          disabled={isPending}
          onPress={() => void takeAction()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  target: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.medium,
  },
  targetText: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
