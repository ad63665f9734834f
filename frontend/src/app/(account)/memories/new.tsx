export { NewMemoryScreen as default } from "@/components/memories/editor/NewMemoryScreen";
