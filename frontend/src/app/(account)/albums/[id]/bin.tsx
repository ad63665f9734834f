export { RecycleBinScreen as default } from "@/components/albums/bin/RecycleBinScreen";
