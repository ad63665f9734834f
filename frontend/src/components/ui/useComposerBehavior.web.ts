import { useLayoutEffect, type RefObject } from "react";
import { useWindowDimensions, type TextInput, type TextInputProps } from "react-native";

/** Safari ends the composition before it fires Enter's keydown, and marks that event with this key code only. */
const IME_KEY_CODE = 229;

/** Grows the textarea with its text, and submits on Enter from a hardware keyboard. */
export function useComposerBehavior(
  inputRef: RefObject<TextInput | null>,
  value: string,
  onSubmit: () => void,
): TextInputProps {
  const windowWidth = useWindowDimensions().width;
  useLayoutEffect(() => {
    const textarea = inputRef.current as unknown as HTMLTextAreaElement | null;
    if (!textarea) return;
    textarea.style.removeProperty("height");
    const borderHeight = textarea.offsetHeight - textarea.clientHeight;
    const isOverflowing = value !== "" && textarea.scrollHeight > textarea.clientHeight;
    if (isOverflowing) textarea.style.setProperty("height", `${textarea.scrollHeight + borderHeight}px`);
  }, [inputRef, value, windowWidth]);

  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
      const isTouchKeyboard = window.matchMedia("(pointer: coarse)").matches;
      if (key !== "Enter" || shiftKey || isComposing || keyCode === IME_KEY_CODE || isTouchKeyboard) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
