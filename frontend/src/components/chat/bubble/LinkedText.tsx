import { Link } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { splitLinks } from "@/services/chat/messageText";

/** Goes inside a `Typography`, whose font and colour the links inherit. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return splitLinks(text).map((segment, index) =>
    segment.url ? (
      <Link key={index} href={segment.url} target="_blank" rel="noreferrer" style={styles.link}>
        {segment.text}
      </Link>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
