import type { ReactNode } from "react";

import type { DisplayMedia } from "@/services/media/LocalFile";

/** A phone zooms with the gallery's gestures only. */
export function KeyboardZoom(_props: { media: DisplayMedia }): ReactNode {
  return null;
}
