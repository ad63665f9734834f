export { ClosedChatScreen as default } from "@/components/chat/closed/ClosedChatScreen";
