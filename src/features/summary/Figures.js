import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { plainNumber, rounded } from "../../utils/numbers";

export const figureText = (value) =>
  plainNumber(
    Math.abs(value) < 1 ? Number(value.toPrecision(3)) : rounded(value, 2),
  );

export const spreadFigures = ({ min, median, mean, max }) => ({
  Minimum: figureText(min),
  Median: figureText(median),
  Mean: figureText(mean),
  Maximum: figureText(max),
});

/** Small tiles, from an object of label and text. */
export function Figures({ figures }) {
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {Object.entries(figures).map(([label, text]) => (
        <View
          key={label}
          accessible
          style={[
            styles.tile,
            { backgroundColor: palette.ground, borderColor: palette.hairline },
          ]}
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
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
