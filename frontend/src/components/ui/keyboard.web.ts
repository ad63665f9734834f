// A browser resizes the viewport for its keyboard (see `interactive-widget` in index.html), so plain views suffice.
export { Fragment as KeyboardProvider } from "react";
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from "react-native";
