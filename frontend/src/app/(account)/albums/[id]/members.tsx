export { MembersScreen as default } from "@/components/albums/members/MembersScreen";
