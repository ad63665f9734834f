import { ObservableValue } from "@/utils/ObservableValue";

/** True while the chat is the focused screen and the app is in the foreground. */
export const isChatOnScreen = new ObservableValue(false);
