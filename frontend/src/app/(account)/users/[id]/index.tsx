export { UserProfileScreen as default } from "@/components/square/UserProfileScreen";
