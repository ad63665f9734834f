export { CoupleScreen as default } from "@/components/me/CoupleScreen";
