import type { AssistantMode } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Compass from "lucide-react-native/icons/compass";
import Drama from "lucide-react-native/icons/drama";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessagesSquare from "lucide-react-native/icons/messages-square";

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
