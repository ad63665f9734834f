import type { DisplayMedia } from "@/services/media/LocalFile";

import type { MediaAction } from "../MediaActionBar";

export interface ViewerCaption {
  title?: string;
  subtitle?: string;
  text?: string | null;
  /** What the counter shows when `items` is only a part of a longer list. */
  position?: { index: number; itemCount: number };
}

export interface ViewerProps {
  items: DisplayMedia[];
  onClose(): void;
  /** Shown after the built-in "Save to device". */
  actions?(index: number): MediaAction[];
  getCaption?(index: number): ViewerCaption;
  onIndexChange?(index: number): void;
}
