export { CoupleSettingsScreen as default } from "@/components/me/CoupleSettingsScreen";
