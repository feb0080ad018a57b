import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { RADIUS, usePalette } from "./theme";

/** An icon on a tinted disc, in a type's colour or the accent. */
export function IconDisc({ icon, colour, size = 44 }) {
  const palette = usePalette();
  const ink = palette.pins[colour] ?? palette.accent;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: `${ink}1f` },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
