import type { ExportSection, ExportSummary } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Typography } from "@/components/ui/Typography";
import { formatNumber } from "@/utils/format";

const ROWS: { section: ExportSection; icon: LucideIcon; title: string }[] = [
  { section: "memories", icon: Heart, title: "Memories" },
  { section: "anniversaries", icon: CalendarHeart, title: "Anniversaries" },
  { section: "chats", icon: MessageCircle, title: "Chat messages" },
  { section: "albums", icon: Images, title: "Album items" },
  { section: "assistant", icon: WandSparkles, title: "Assistant messages" },
];

export function ExportContents({ summary, isChatOnly }: { summary: ExportSummary; isChatOnly: boolean }): ReactNode {
  const rows = isChatOnly ? ROWS.filter((row) => row.section === "chats") : ROWS;
  const footnote = isChatOnly
    ? "Anyone who has the file can read it, so keep it somewhere safe."
    : "It includes what is “Only me”, and anyone who has the file can read it. Deleted and binned items are left out.";
  return (
    <ListGroup title="What's inside" footnote={footnote}>
      {rows.map(({ section, icon, title }) => (
        <ListRow
          key={section}
          icon={icon}
          title={title}
          trailing={<Typography color="textSecond">{formatNumber(summary.itemCounts[section])}</Typography>}
        />
      ))}
    </ListGroup>
  );
}
