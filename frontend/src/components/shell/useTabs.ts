import type { LucideIcon } from "lucide-react-native";
import House from "lucide-react-native/icons/house";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserRound from "lucide-react-native/icons/user-round";

import { useUnreadMessageCount } from "@/hooks/chat/useUnreadMessageCount";

export interface Tab {
  routeName: string;
  href: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

export function useTabs(): Tab[] {
  const unreadMessageCount = useUnreadMessageCount();
  return [
    { routeName: "index", href: "/", label: "Home", icon: House },
    { routeName: "chat", href: "/chat", label: "Chat", icon: MessageCircle, badgeCount: unreadMessageCount },
    { routeName: "square", href: "/square", label: "Square", icon: Sparkles },
    { routeName: "albums", href: "/albums", label: "Albums", icon: Images },
    { routeName: "me", href: "/me", label: "Me", icon: UserRound },
  ];
}
