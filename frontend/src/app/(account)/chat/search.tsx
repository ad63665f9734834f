export { ChatSearchScreen as default } from "@/components/chat/search/ChatSearchScreen";
