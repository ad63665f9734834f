export { DeletedAnniversariesScreen as default } from "@/components/anniversaries/DeletedAnniversariesScreen";
