export { AnniversariesScreen as default } from "@/components/anniversaries/AnniversariesScreen";
