// A browser resizes the viewport for its keyboard, so the plain list suffices.
export { LegendList as KeyboardList } from "@legendapp/list/react-native";
