export { AnniversaryEditorScreen as default } from "@/components/anniversaries/AnniversaryEditorScreen";
