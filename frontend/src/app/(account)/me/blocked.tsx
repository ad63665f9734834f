export { BlockListScreen as default } from "@/components/square/BlockListScreen";
