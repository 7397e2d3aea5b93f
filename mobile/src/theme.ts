import type { Terrain } from "@island/shared";
import type { TextStyle } from "react-native";

const paint = {
  chart: "#F7F9FB",
  white: "#FFFFFF",
  fog: "#EDF1F6",
  rope: "#D5DCE5",
  pebble: "#8894A8",
  slate: "#55627A",
  night: "#13213A",
  harborBlue: "#0B63CE",
  shallows: "#E4F0FD",
  kelp: "#0E7347",
  foam: "#E2F5EB",
  amber: "#8A5200",
  lantern: "#FFF2D6",
  buoy: "#C0231F",
  blush: "#FDEBEA",
} as const;

/** Every text colour has a contrast of 4.5 on `page`, `card`, `well` and its own tint. */
export const color = {
  page: paint.chart,
  card: paint.white,
  well: paint.fog,
  line: paint.rope,
  ink: paint.night,
  muted: paint.slate,
  /** For marks and never for text: its contrast on `card` is 3. */
  faint: paint.pebble,
  accent: paint.harborBlue,
  accentTint: paint.shallows,
  onAccent: paint.white,
  good: paint.kelp,
  goodTint: paint.foam,
  caution: paint.amber,
  cautionTint: paint.lantern,
  danger: paint.buoy,
  dangerTint: paint.blush,
  scrim: "rgba(19, 33, 58, 0.45)",
} as const;

export const boardColor = {
  sea: "#BFE2F6",
  shallows: "#D9F0FB",
  sand: "#F6E7C1",
  shore: "#E2CB94",
  pier: "#8B6239",
  token: "#FFFDF6",
  tokenShadow: "rgba(19, 33, 58, 0.2)",
  red: "#CE1F1A",
  /** Outlines what needs a second look. */
  doubt: "#FF7A00",
} as const;

/** `fill` is the tile, and `ink` an icon or text on it. */
export const terrainColor: Record<Terrain, { fill: string; ink: string }> = {
  forest: { fill: "#25794A", ink: "#EAF8E8" },
  pasture: { fill: "#A5D65F", ink: "#28500F" },
  field: { fill: "#F7C843", ink: "#664200" },
  hill: { fill: "#BB4E26", ink: "#FFF5EE" },
  mountain: { fill: "#A3AEC0", ink: "#242F45" },
  desert: { fill: "#E6CF9A", ink: "#6B4F1D" },
};

/** The players' wooden pieces. `ink` is text on one. */
export const pieceColor = {
  Red: { fill: "#D3261F", ink: paint.white },
  Blue: { fill: "#1A2F8F", ink: paint.white },
  Orange: { fill: "#FF9419", ink: paint.night },
  White: { fill: paint.white, ink: paint.night },
  Green: { fill: "#11803F", ink: paint.white },
  Brown: { fill: "#74451F", ink: paint.white },
  Purple: { fill: "#7B3FBF", ink: paint.white },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 10, md: 16, lg: 22, xl: 28, round: 999 } as const;
export const size = { touch: 44, column: 840 } as const;

export const shadow = {
  resting: { boxShadow: "0 4px 14px rgba(19, 33, 58, 0.07)" },
  raised: { boxShadow: "0 10px 24px rgba(19, 33, 58, 0.15)" },
} as const;

export const face = {
  display: "Sora_700Bold",
  body: "PlusJakartaSans_500Medium",
  bold: "PlusJakartaSans_700Bold",
} as const;

export const textStyle = {
  display: { fontFamily: face.display, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: face.display, fontSize: 21, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: face.display, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: face.body, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: face.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: face.body, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: face.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: face.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

/** How many times larger each kind may grow with the player's text size. As on both phones, titles grow least. */
export const textGrowth: Record<keyof typeof textStyle, number> = {
  display: 1.3,
  title: 1.5,
  heading: 1.9,
  body: 2,
  strong: 2,
  caption: 2,
  label: 2,
  overline: 1.6,
};

/** From this text size on, what stood side by side is stacked. */
export const largeText = 1.35;

export const spring = { damping: 18, stiffness: 320, mass: 0.7 } as const;
