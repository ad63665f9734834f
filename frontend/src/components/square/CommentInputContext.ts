import { createContext, type RefObject } from "react";
import type { TextInput } from "react-native";

/** The comment box of the enclosing thread; null in a list of memories. */
export const CommentInputContext = createContext<RefObject<TextInput | null> | null>(null);
