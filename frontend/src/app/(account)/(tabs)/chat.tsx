export { ChatScreen as default } from "@/components/chat/ChatScreen";
export { ClosedChatScreen } from "@/components/chat/closed/ClosedChatScreen";
