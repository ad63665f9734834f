import type { AssistantMode } from "@moonthread/core/base";
import { BookOpen, Compass, Drama, HeartHandshake, MessagesSquare, type LucideIcon } from "lucide-react-native";

export const MODE_LABELS: Record<AssistantMode, string> = {
  advice: "Advice",
  tips: "Conversation tips",
  comfort: "Comfort/Chat",
  story: "Story",
  roleplay: "Role-play",
};

export const MODE_ICONS: Record<AssistantMode, LucideIcon> = {
  advice: Compass,
  tips: MessagesSquare,
  comfort: HeartHandshake,
  story: BookOpen,
  roleplay: Drama,
};
