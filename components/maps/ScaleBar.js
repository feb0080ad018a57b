import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { shownNumber } from "../../src/language/shownNumbers";
import { metresPerPixel } from "../../src/map/mercator";
import { rounded } from "../../src/utils/numbers";
import { Text } from "../Text";
import { usePalette } from "../theme";

const LONGEST_PX = 72;

export function ScaleBar({ camera }) {
  const palette = usePalette();
  const perPixel = metresPerPixel(camera.y, camera.scale);
  const power = 10 ** Math.floor(Math.log10(perPixel * LONGEST_PX));
  const length =
    power * ([5, 2].find((step) => step * power <= perPixel * LONGEST_PX) ?? 1);
  return (
    <View testID="scale-bar" style={styles.row}>
      <View
        style={[
          styles.bar,
          { width: length / perPixel, borderColor: palette.text },
        ]}
      />
      <Text kind="tag" maxFontSizeMultiplier={1.3}>
        {length < 1000
          ? `${shownNumber(rounded(length, 3))} m`
          : t`${rounded(length / 1000, 0)} km`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0 },
});
