export { SquareScreen as default } from "@/components/square/SquareScreen";
