import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { LiveText } from "../LiveText";
import { Text } from "../Text";
import { FONT, RADIUS, TARGET, usePalette } from "../theme";

/** The look of the box that a value is typed or chosen in. */
export function useBoxStyle(hasError) {
  const palette = usePalette();
  return {
    box: [
      styles.box,
      hasError && styles.errorBar,
      {
        backgroundColor: hasError ? palette.redTint : palette.well,
        borderColor: hasError ? palette.red : palette.border,
      },
    ],
    text: [styles.text, { color: palette.text }],
  };
}

export function FieldFrame({ label, optional, hint, error, below, children }) {
  return (
    <View style={styles.frame}>
      <View style={styles.heading}>
        <Text kind="label" tone={error ? "red" : "muted"}>
          {label}
        </Text>
        {optional && <Text kind="small" tone="muted">{t`Optional`}</Text>}
      </View>
      {children}
      {error ? (
        <LiveText kind="tag" tone="red" role="alert">
          {error}
        </LiveText>
      ) : (
        Boolean(hint) && (
          <Text kind="small" tone="muted">
            {hint}
          </Text>
        )
      )}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  box: {
    minHeight: TARGET,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderTopLeftRadius: RADIUS.field,
    borderTopRightRadius: RADIUS.field,
  },
  errorBar: { borderLeftWidth: 5 },
  text: { fontFamily: FONT.body, fontSize: 16 },
});
