import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Text } from "../../../components/Text";
import { usePalette } from "../../../components/theme";
import { grouped } from "../../utils/numbers";

const BARS_PX = 80;
const GAP_PX = 8;

export function Histogram({ title, classes }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const spoken = classes
    .map(({ label, count }) => `${label}: ${count}`)
    .join(", ");
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${spoken}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={classes.map(({ count }) => ({ value: count }))}
            maxValue={Math.max(...classes.map(({ count }) => count))}
            width={width}
            height={BARS_PX}
            barWidth={width / classes.length - GAP_PX}
            spacing={GAP_PX}
            initialSpacing={GAP_PX / 2}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            frontColor={palette.accent}
            xAxisColor={palette.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {/* The chart's own labels have fixed boxes, which large text would overflow. */}
      <View style={styles.labels}>
        {classes.map(({ label, count }) => (
          <View key={label} style={styles.column}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: BARS_PX + 4, overflow: "hidden" },
  labels: { flexDirection: "row" },
  column: { flex: 1 },
  words: { fontSize: 12, textAlign: "center" },
});
