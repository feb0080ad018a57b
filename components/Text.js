import { Text as NativeText, StyleSheet } from "react-native";

import { FONT, usePalette } from "./theme";

/** A label is in capitals up to its unit, which keeps its case: µg is not MG. */
function withUnitAsTyped(label) {
  const at = label.indexOf(" (");
  if (at < 0) return label;
  return (
    <>
      {label.slice(0, at)}
      <NativeText style={styles.unit}>{label.slice(at)}</NativeText>
    </>
  );
}

export function Text({
  kind = "body",
  tone = "text",
  style,
  children,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[kind], { color: palette[tone] }, style]}
    >
      {kind === "label" ? withUnitAsTyped(children) : children}
    </NativeText>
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
  unit: { textTransform: "none" },
  mono: { fontFamily: FONT.mono, fontSize: 14, lineHeight: 20 },
});
