import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { useEntry } from "../../../components/forms/useEntry";
import { IconDisc } from "../../../components/IconDisc";
import { Tappable } from "../../../components/Tappable";
import { RADIUS, usePalette } from "../../../components/theme";

const SPOKEN = {
  blue: t`Blue`,
  teal: t`Teal`,
  green: t`Green`,
  olive: t`Olive`,
  orange: t`Orange`,
  red: t`Red`,
  pink: t`Pink`,
  purple: t`Purple`,
  "map-marker": t`Pin`,
  "volume-high": t`Sound`,
  "slope-uphill": t`Ramp`,
  "wheelchair-accessibility": t`Wheelchair`,
  leaf: t`Leaf`,
  flower: t`Flower`,
  bird: t`Bird`,
  "lightbulb-on": t`Lamp`,
  water: t`Water`,
  thermometer: t`Thermometer`,
  "weather-windy": t`Wind`,
  bicycle: t`Bicycle`,
  car: t`Vehicle`,
  walk: t`Pedestrian`,
  "home-city": t`Building`,
  store: t`Shop`,
  "trash-can": t`Bin`,
  terrain: t`Terrain`,
};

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
            aria-label={SPOKEN[key]}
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
