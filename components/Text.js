import { Text as NativeText, StyleSheet } from "react-native";

import { FONT, usePalette } from "./theme";

export function Text({ kind = "body", tone = "text", style, ...props }) {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[kind], { color: palette[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  title: { fontFamily: FONT.heavy, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: FONT.heavy, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT.body, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONT.body, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT.heavy, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONT.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
  mono: { fontFamily: FONT.mono, fontSize: 14, lineHeight: 20 },
});
