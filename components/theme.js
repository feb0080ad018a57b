import { configureFonts, DefaultTheme, useTheme } from "react-native-paper";

export const FONT_FILES = {
  "Inter-Medium": require("../assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("../assets/fonts/Inter-SemiBold.ttf"),
  "JetBrainsMono-Bold": require("../assets/fonts/JetBrainsMono-Bold.ttf"),
};

export const FONT = {
  body: "Inter-Medium",
  heavy: "Inter-SemiBold",
  mono: "JetBrainsMono-Bold",
};
export const RADIUS = { field: 8, button: 12, card: 16, dialog: 20, pill: 999 };
export const TARGET = 48;
export const GUTTER = 12;
/** Screens narrower than this get tighter controls. */
export const NARROW = 360;
/** Keeps lines readable on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" };

// A tone is a text colour, and "<tone>Tint" is the fill behind it.
const LIGHT = {
  ground: "#f8fafc",
  card: "#ffffff",
  well: "#f1f5f9",
  hairline: "#e2e8f0",
  border: "#64748b",
  text: "#0f172a",
  inverse: "#ffffff",
  muted: "#445165",
  mutedTint: "#f1f5f9",
  accent: "#1e40af",
  accentTint: "#eff6ff",
  green: "#14532d",
  greenTint: "#dcfce7",
  amber: "#78350f",
  amberTint: "#fef3c7",
  red: "#991b1b",
  redTint: "#fef2f2",
  accentFill: "#1e40af",
  redFill: "#991b1b",
  darkFill: "#0f172a",
  black: "#000000",
  mapGround: "#eef1f5",
  map: {
    water: "#c3dcf0",
    park: "#dcebd5",
    building: "#dde1e8",
    road: "#ffffff",
    majorRoad: "#fffaea",
    line: "#c0c7d2",
    name: "#475569",
    outline: "#7e22ce",
    position: "#2563eb",
    veil: "transparent",
  },
  backdrop: "rgba(15, 23, 42, 0.6)",
  pins: {
    blue: "#1d4ed8",
    teal: "#0f766e",
    green: "#15803d",
    olive: "#6b6b12",
    orange: "#c2410c",
    red: "#b91c1c",
    pink: "#be185d",
    purple: "#7e22ce",
  },
  // Steps of viridis, and Okabe and Ito's set: both stay apart for colour-blind readers.
  ordered: ["#440154", "#414487", "#2a788e", "#22a884", "#6cbf3f", "#d4b106"],
  distinct: [
    "#0072b2",
    "#e69f00",
    "#d55e00",
    "#000000",
    "#009e73",
    "#cc79a7",
    "#56b4e9",
    "#8c6d1f",
  ],
  unknown: "#94a3b8",
};

const DARK = {
  ...LIGHT,
  ground: "#020617",
  card: "#0f172a",
  well: "#182236",
  hairline: "#27354a",
  text: "#e2e8f0",
  inverse: "#f1f5f9",
  muted: "#a8b5c7",
  mutedTint: "#182236",
  accent: "#93c5fd",
  accentTint: "#14213f",
  green: "#86efac",
  greenTint: "#052e16",
  amber: "#fcd34d",
  amberTint: "#3a1d05",
  red: "#fca5a5",
  redTint: "#3b0a0a",
  accentFill: "#1e3a8a",
  redFill: "#7f1d1d",
  darkFill: "#334155",
  mapGround: "#0b1222",
  map: {
    water: "#0f2c4a",
    park: "#10261f",
    building: "#182235",
    road: "#2b384e",
    majorRoad: "#3d4a61",
    line: "#334155",
    name: "#a8b5c7",
    outline: "#c084fc",
    position: "#3b82f6",
    veil: "rgba(0, 0, 0, 0.55)",
  },
  // The same, without the steps that are lost on a dark ground.
  ordered: ["#9a5fc7", "#6f7fe0", "#35a0bd", "#2cc79c", "#93e060", "#fde725"],
  distinct: [
    "#3d9be0",
    "#e69f00",
    "#f0622a",
    "#ffffff",
    "#12b886",
    "#e08cbb",
    "#9ad6f7",
    "#f0e442",
  ],
  backdrop: "rgba(0, 0, 0, 0.75)",
  pins: {
    blue: "#60a5fa",
    teal: "#2dd4bf",
    green: "#4ade80",
    olive: "#d4d45a",
    orange: "#fb923c",
    red: "#f87171",
    pink: "#f472b6",
    purple: "#c084fc",
  },
};

// Paper's Babel plugin can't place MD3DarkTheme, and would bundle all of Paper for it.
const paperTheme = (palette) => ({
  ...DefaultTheme,
  dark: palette === DARK,
  fonts: {
    ...configureFonts({
      config: { fontFamily: FONT.body, fontWeight: "normal" },
    }),
    labelLarge: { fontFamily: FONT.heavy, fontSize: 15, lineHeight: 21 },
  },
  colors: {
    ...DefaultTheme.colors,
    ...palette,
    primary: palette.accent,
    background: palette.ground,
    surface: palette.card,
    surfaceVariant: palette.hairline,
    onSurface: palette.text,
    outlineVariant: palette.hairline,
  },
});

export const PAPER_THEMES = {
  light: paperTheme(LIGHT),
  dark: paperTheme(DARK),
};

export const usePalette = () => useTheme().colors;
