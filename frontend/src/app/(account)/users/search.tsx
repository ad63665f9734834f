export { PeopleSearchScreen as default } from "@/components/square/PeopleSearchScreen";
