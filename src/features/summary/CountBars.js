import { StyleSheet, View } from "react-native";

import { Fact } from "../../../components/Fact";
import { usePalette } from "../../../components/theme";
import { grouped } from "../../language/shownNumbers";

/** `{ label, count, tone }` rows, each with a bar for its share. */
export function CountBars({ classes }) {
  const palette = usePalette();
  const total = classes.reduce((sum, { count }) => sum + count, 0);
  return classes.map(({ label, count, tone = "accent" }, index) => (
    <View key={index} accessible style={styles.row}>
      <Fact label={label} text={grouped(count)} />
      <View style={[styles.bar, { backgroundColor: palette.hairline }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * count) / total}%`,
              backgroundColor: palette[tone],
            },
          ]}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  bar: { height: 6, borderRadius: 3 },
});
