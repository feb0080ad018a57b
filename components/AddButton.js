import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

import { useGuardedPress } from "./TapGuard";
import { RADIUS, usePalette } from "./theme";

/** What a list leaves free at its end, so that its last row clears the button. */
export const ADD_BUTTON_ROOM = 88;

export function AddButton({ label, onPress }) {
  const palette = usePalette();
  return (
    <FAB
      icon="plus"
      label={label}
      color={palette.inverse}
      onPress={useGuardedPress(onPress)}
      style={[styles.floating, { backgroundColor: palette.darkFill }]}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    right: 16,
    bottom: 16,
    borderRadius: RADIUS.pill,
  },
});
