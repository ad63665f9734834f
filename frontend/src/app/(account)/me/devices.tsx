export { DevicesScreen as default } from "@/components/me/DevicesScreen";
