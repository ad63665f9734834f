import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { layout, spacing } from "@/theme/tokens";

import { BareInput, type BareInputProps } from "./BareInput";
import { useComposerBehavior } from "./useComposerBehavior";

interface Props extends BareInputProps {
  /** Also the default placeholder. */
  label: string;
  value: string;
  /** Called for Enter on a hardware keyboard in a browser, never while an input method is composing. */
  onSubmit(): void;
}

/** The growing text box of the chat, comments and the assistant. */
export function ComposerInput({ label, onSubmit, ref, style, ...props }: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  const platformProps = useComposerBehavior(inputRef, props.value, onSubmit);
  return (
    <BareInput
      ref={inputRef}
      aria-label={label}
      placeholder={label}
      multiline
      {...platformProps}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: layout.minTargetSize,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: layout.minTargetSize / 2,
  },
});
