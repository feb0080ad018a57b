import { StyleSheet, View } from "react-native";

import { RADIUS, usePalette } from "../theme";

/** A small panel that floats over a map, in one of its corners. */
export function MapPlate({ corner, style, children }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.plate,
        styles[corner],
        { backgroundColor: palette.card, borderColor: palette.hairline },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { position: "absolute", borderWidth: 1, borderRadius: RADIUS.button },
  topLeft: { top: 8, left: 8, maxWidth: "70%" },
  topRight: { top: 8, right: 8 },
  bottomLeft: {
    left: 8,
    bottom: 8,
    maxWidth: "58%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
    pointerEvents: "none",
  },
});
