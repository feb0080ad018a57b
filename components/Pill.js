import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { RADIUS, usePalette } from "./theme";

export function Pill({ label, icon, tone = "muted" }) {
  const palette = usePalette();
  const fill = palette[`${tone}Tint`];
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: fill,
        },
      ]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text kind="small" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    maxWidth: "100%",
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
