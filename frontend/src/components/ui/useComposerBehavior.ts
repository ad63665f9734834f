import type { RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** On a phone Return inserts a line break and a multiline input grows by itself, so no extra props are needed. */
export function useComposerBehavior(
  _inputRef: RefObject<TextInput | null>,
  _value: string,
  _onSubmit: () => void,
): TextInputProps {
  return {};
}
