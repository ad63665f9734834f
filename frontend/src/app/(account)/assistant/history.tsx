export { HistoryScreen as default } from "@/components/assistant/HistoryScreen";
