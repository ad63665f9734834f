export { ChatMediaScreen as default } from "@/components/chat/search/ChatMediaScreen";
