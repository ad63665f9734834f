export { AuthCallbackScreen as default } from "@/components/signIn/AuthCallbackScreen";
