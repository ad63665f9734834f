export { StorageScreen as default } from "@/components/storage/StorageScreen";
