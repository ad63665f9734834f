import type { LucideIcon } from "lucide-react-native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { RecordSummary } from "@/components/ui/RecordSummary";
import { summarizeContent, type MemoryContent } from "@/services/memories/MemoryDraft";

interface Props {
  content: Partial<MemoryContent>;
  caption: string;
  captionIcon?: LucideIcon;
  /** At the trailing edge. */
  children?: ReactNode;
}

export function MemorySummary({ content, ...props }: Props): ReactNode {
  const cover = content.media?.[0];
  return (
    <RecordSummary
      {...props}
      title={summarizeContent(content)}
      icon={NotebookPen}
      cover={cover && <MediaTile media={cover} compact showsVideoBadge={false} style={StyleSheet.absoluteFill} />}
    />
  );
}
