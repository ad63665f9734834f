export { AnniversaryDetailScreen as default } from "@/components/anniversaries/AnniversaryDetailScreen";
