import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** The whole row is the switch, so it is easy to hit and is announced once. */
export function SwitchRow({ label, hint, value, onChange, style }) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        {hint && (
          <Text kind="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden inert style={styles.untouchable}>
        <Switch value={value} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    maxWidth: "100%",
  },
  untouchable: { pointerEvents: "none" },
  words: { flexShrink: 1 },
  label: { fontSize: 15 },
});
