export { PairScreen as default } from "@/components/pairing/PairScreen";
