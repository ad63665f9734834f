export { EditMemoryScreen as default } from "@/components/memories/editor/EditMemoryScreen";
