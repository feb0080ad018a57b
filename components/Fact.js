import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

/** A label and its value on one line, or on two if they don't fit. */
export function Fact({ label, text, mono }) {
  return (
    <View style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text kind={mono ? "mono" : "body"} selectable style={styles.value}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 16,
  },
  value: { fontSize: 15 },
});
