import type { MediaKind } from "@moonthread/core/base";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import type { MediaSource } from "@/hooks/media/useMediaSource";

interface Props {
  kind: MediaKind;
  source: MediaSource;
  /** Undefined for a file that has not been sent yet. */
  onSave: (() => void) | undefined;
}

export function ViewerFailure({ kind, source, onSave }: Props): ReactNode {
  const isUnreachable = source.failure === "unreachable";
  const undecodableTitle = kind === "video" ? "This video can't play here" : "This photo can't be shown here";
  const undecodableAdvice = onSave ? "Another app may be able to open it." : "You can still send it.";
  return (
    <Card style={styles.card}>
      <Typography role="alert" variant="bodyStrong" centered>
        {isUnreachable ? "This didn't load" : undecodableTitle}
      </Typography>
      <Typography variant="small" color="textSecond" centered>
        {isUnreachable ? "You may be offline, or it's no longer shared with you." : undecodableAdvice}
      </Typography>
      {isUnreachable && <Button label="Try again" compact onPress={source.retryLoad} />}
      {!isUnreachable && onSave && <Button label="Download" icon={Download} compact onPress={onSave} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 300, flexShrink: 1 },
});
