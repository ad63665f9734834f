export { InviteLinkScreen as default } from "@/components/pairing/InviteLinkScreen";
