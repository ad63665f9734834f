// In a browser only the media viewer uses react-native-gesture-handler, and it loads on demand with its own root.
export { View as GestureRoot } from "react-native";
