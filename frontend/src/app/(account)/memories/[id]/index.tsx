export { MemoryDetailScreen as default } from "@/components/memories/MemoryDetailScreen";
