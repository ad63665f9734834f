// A browser resizes the viewport for its keyboard, so a plain view suffices.
export { View as ComposerDock } from "react-native";
