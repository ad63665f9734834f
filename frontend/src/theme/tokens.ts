export interface Colors {
  /** Gradient stops, top to bottom. */
  ground: readonly [string, string, string];
  card: string;
  raised: string;
  input: string;
  /** The selected segment on an `input` track. */
  selection: string;
  border: string;
  fieldBorder: string;
  outline: string;
  textMain: string;
  textSecond: string;
  textQuiet: string;
  /** Lines and frames only: too light for text. */
  thread: string;
  /** Red text and icons. */
  accent: string;
  accentWash: string;
  button: readonly [string, string];
  onButton: string;
  moon: string;
  me: string;
  partner: string;
  /** Avatar backgrounds for everyone else. */
  people: readonly string[];
  success: string;
  scrim: string;
  viewerGround: string;
  cardShadow: string;
  floatingShadow: string;
}

const sharedColors = {
  thread: "#E63946",
  button: ["#D62F3D", "#9B2333"],
  onButton: "#FFFFFF",
  me: "#C44B6E",
  partner: "#4A6CC0",
  people: ["#7A5C9E", "#2F7D6B", "#A8552A", "#3A7391", "#94497F", "#66702B"],
  scrim: "rgba(15, 10, 14, 0.62)",
  viewerGround: "#0B090C",
} as const;

export const darkColors: Colors = {
  ...sharedColors,
  ground: ["#33202D", "#1C151C", "#151318"],
  card: "#222026",
  raised: "#2B2831",
  input: "#2A2731",
  selection: "#463F4D",
  border: "rgba(255, 255, 255, 0.08)",
  fieldBorder: "rgba(255, 255, 255, 0.12)",
  outline: "#7D7277",
  textMain: "#F5F0F1",
  textSecond: "#A89BA0",
  textQuiet: "#9C9095",
  accent: "#FF6B76",
  accentWash: "rgba(230, 57, 70, 0.12)",
  moon: "#FFD166",
  success: "#4ADE80",
  cardShadow: "0 2px 12px rgba(0, 0, 0, 0.16)",
  floatingShadow: "0 8px 24px rgba(0, 0, 0, 0.45)",
};

export const lightColors: Colors = {
  ...sharedColors,
  ground: ["#F8E3E6", "#FBF2F2", "#FBF6F5"],
  card: "#FFFFFF",
  raised: "#FFFFFF",
  input: "#F3EBEC",
  selection: "#FFFFFF",
  border: "rgba(42, 28, 35, 0.09)",
  fieldBorder: "rgba(42, 28, 35, 0.2)",
  outline: "#96868D",
  textMain: "#2A1C23",
  textSecond: "#66555D",
  textQuiet: "#736269",
  accent: "#BE2233",
  accentWash: "rgba(230, 57, 70, 0.07)",
  moon: "#E0A526",
  success: "#17703A",
  cardShadow: "0 2px 12px rgba(122, 52, 72, 0.05)",
  floatingShadow: "0 8px 24px rgba(90, 30, 50, 0.22)",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 10, medium: 16, card: 20, sheet: 28, pill: 999 } as const;

export const layout = {
  minTargetSize: 44,
  maxColumnWidth: 640,
  wideBreakpoint: 900,
  railWidth: 232,
  /** Without the bottom safe area. */
  tabBarHeight: 60,
  /** Bottom padding that keeps a list's last item clear of the floating button. */
  floatingButtonClearance: 96,
} as const;

export const fonts = {
  regular: "DMSans_400Regular",
  bold: "DMSans_700Bold",
  serif: "Fraunces_700Bold",
  mono: "DMMono_500Medium",
} as const;

export const MAX_TEXT_SCALE = 2;
/** For a label in a bar or on a tile, which has no room to grow further. */
export const MAX_LABEL_SCALE = 1.4;

export interface FontToken {
  font: string;
  size: number;
  lineHeight: number;
  /** The limit on the user's text-size setting. As in the system's own type scale, large text grows less. */
  maxScale: number;
}

export const typography = {
  display: { font: fonts.serif, size: 56, lineHeight: 64, maxScale: 1.3 },
  serifTitle: { font: fonts.serif, size: 28, lineHeight: 34, maxScale: 1.5 },
  title: { font: fonts.bold, size: 28, lineHeight: 34, maxScale: 1.5 },
  heading: { font: fonts.bold, size: 20, lineHeight: 26, maxScale: 1.7 },
  body: { font: fonts.regular, size: 16, lineHeight: 22, maxScale: MAX_TEXT_SCALE },
  bodyStrong: { font: fonts.bold, size: 16, lineHeight: 22, maxScale: MAX_TEXT_SCALE },
  small: { font: fonts.regular, size: 14, lineHeight: 19, maxScale: MAX_TEXT_SCALE },
  smallStrong: { font: fonts.bold, size: 14, lineHeight: 19, maxScale: MAX_TEXT_SCALE },
  caption: { font: fonts.regular, size: 12, lineHeight: 16, maxScale: MAX_TEXT_SCALE },
  captionStrong: { font: fonts.bold, size: 12, lineHeight: 16, maxScale: MAX_TEXT_SCALE },
  eyebrow: { font: fonts.bold, size: 11, lineHeight: 14, maxScale: MAX_TEXT_SCALE },
  code: { font: fonts.mono, size: 32, lineHeight: 42, maxScale: 1.5 },
  timer: { font: fonts.mono, size: 12, lineHeight: 16, maxScale: MAX_TEXT_SCALE },
} as const;

export const motion = {
  pressedScale: 0.96,
  staggerMs: 55,
  fadeMs: 220,
  quickSpring: { damping: 20, stiffness: 320, mass: 0.6 },
  softSpring: { damping: 22, stiffness: 190, mass: 0.8 },
} as const;
