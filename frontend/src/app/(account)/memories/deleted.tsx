export { RecentlyDeletedScreen as default } from "@/components/memories/RecentlyDeletedScreen";
