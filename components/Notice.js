import { StyleSheet, View } from "react-native";

import { ButtonRow } from "./Button";
import { Icon } from "./Icon";
import { LiveText } from "./LiveText";
import { Text } from "./Text";
import { RADIUS, usePalette } from "./theme";

const ICONS = {
  accent: "information",
  green: "check-circle",
  amber: "alert",
  red: "alert-circle",
};

export function Notice({ tone = "accent", title, text, buttons }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] },
      ]}
    >
      <View style={styles.row}>
        <Icon name={ICONS[tone]} size={20} tone={tone} />
        <View style={styles.words}>
          {title && (
            <Text kind="strong" tone={tone}>
              {title}
            </Text>
          )}
          <LiveText tone={tone} role={tone === "red" ? "alert" : undefined}>
            {text}
          </LiveText>
        </View>
      </View>
      {buttons && <ButtonRow buttons={buttons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.button, borderWidth: 1, padding: 12, gap: 10 },
  row: { flexDirection: "row", gap: 8 },
  words: { flex: 1, gap: 2 },
});
