export { ModerationScreen as default } from "@/components/square/ModerationScreen";
