export { LikesScreen as default } from "@/components/square/LikesScreen";
