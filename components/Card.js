import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { RADIUS, usePalette } from "./theme";

/** The card's look, for rows that are pressable and so can't be a Card. */
export function useCardStyle() {
  const palette = usePalette();
  return [
    styles.card,
    { backgroundColor: palette.card, borderColor: palette.hairline },
  ];
}

export function Card({ title, children }) {
  return (
    <View style={useCardStyle()}>
      {title && (
        <Text kind="strong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: 14, gap: 12 },
});
