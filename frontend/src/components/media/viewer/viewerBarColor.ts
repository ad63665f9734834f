import { darkColors } from "@/theme/tokens";

/** Translucent, and dark enough for white text over a white picture. */
export const VIEWER_BAR_COLOR = `${darkColors.viewerGround}CC`;
