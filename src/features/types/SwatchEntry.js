import { StyleSheet, View } from "react-native";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { useEntry } from "../../../components/forms/useEntry";
import { IconDisc } from "../../../components/IconDisc";
import { Tappable } from "../../../components/Tappable";
import { RADIUS, usePalette } from "../../../components/theme";

/** A choice among discs. `discOf(key)` gives each one's icon and colour. */
export function SwatchEntry({ name, label, keys, discOf }) {
  const palette = usePalette();
  const { value, setValue } = useEntry(name);
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {keys.map((key) => (
          <Tappable
            key={key}
            role="radio"
            aria-label={key.replace(/-/g, " ")}
            aria-checked={key === value}
            onPress={() => setValue(key)}
            style={[
              styles.swatch,
              { borderColor: key === value ? palette.text : palette.card },
            ]}
          >
            <IconDisc size={40} {...discOf(key)} />
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  swatch: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
