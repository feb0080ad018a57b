import { ScrollView, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { Text } from "../Text";
import { MorePath, PinPath } from "./PinPath";

/** `entries` are `{ label, look }`. The mark for thinned pins is added at the end. */
export function MapLegend({ entries }) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.scroll}
      contentContainerStyle={styles.legend}
    >
      {[...entries, { label: "More here" }].map(({ label, look }, index) => (
        <View key={index} style={styles.entry}>
          <Svg aria-hidden width={22} height={22}>
            {look ? (
              <PinPath look={look} places={["M11 11"]} />
            ) : (
              <MorePath places={["M5 19"]} />
            )}
          </Svg>
          <Text kind="small">{label}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, maxHeight: 96 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    paddingVertical: 4,
  },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "100%",
  },
});
