export { AudiencePreviewScreen as default } from "@/components/memories/AudiencePreviewScreen";
