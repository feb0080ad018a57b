import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { usePalette } from "../../../components/theme";
import { labelled } from "../../language/punctuation";
import { grouped } from "../../language/shownNumbers";

const BARS_PX = 80;

export function Histogram({ title, classes }) {
  const palette = usePalette();
  const most = Math.max(...classes.map(({ count }) => count));
  const spoken = classes
    .map(({ label, count }) => labelled(label, count))
    .join(", ");
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${spoken}`}
      style={styles.columns}
    >
      {classes.map(({ label, count }) => (
        <View key={label} style={styles.column}>
          <View style={[styles.slot, { borderColor: palette.border }]}>
            <View
              style={[
                styles.bar,
                {
                  height: (BARS_PX * count) / most,
                  backgroundColor: palette.accent,
                },
              ]}
            />
          </View>
          <Text kind="tag" maxFontSizeMultiplier={1.2} style={styles.words}>
            {grouped(count)}
          </Text>
          <Text
            kind="small"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.words}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  slot: {
    height: BARS_PX + 1,
    justifyContent: "flex-end",
    borderBottomWidth: 1,
  },
  bar: { marginHorizontal: 4, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  words: { fontSize: 12, textAlign: "center" },
});
