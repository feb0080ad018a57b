import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { shownNumber } from "../../language/shownNumbers";
import { mapValues } from "../../utils/collections";
import { rounded } from "../../utils/numbers";

/** To so many decimals, or to three digits if that is more exact. */
export const figureText = (value, decimals = 2) =>
  shownNumber(
    Math.abs(value) < 10 ** (2 - decimals)
      ? Number(value.toPrecision(3))
      : rounded(value, decimals),
  );

export const spreadFigures = ({ min, median, mean, max }, decimals) =>
  mapValues(
    {
      [t`Minimum`]: min,
      [t`Median`]: median,
      [t`Mean`]: mean,
      [t`Maximum`]: max,
    },
    (value) => figureText(value, decimals),
  );

/** Small tiles, from an object of label and text. */
export function Figures({ figures }) {
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {Object.entries(figures).map(([label, text]) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: palette.well }]}
        >
          <Text kind="small" tone="muted">
            {label}
          </Text>
          <Text kind="strong">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    maxWidth: "100%",
    paddingVertical: 8,
    paddingHorizontal: 4,

    borderRadius: RADIUS.button,
  },
});
