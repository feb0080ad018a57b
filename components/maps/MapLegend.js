import { t } from "@lingui/core/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { Text } from "../Text";
import { usePalette } from "../theme";
import { PinPath } from "./PinPath";

/** A colouring's `looks`, each with its label. */
export const MapLegend = memo(function MapLegend({ title, looks }) {
  const hollow = {
    label: t`Hollow: unverified`,
    shape: "circle",
    colour: usePalette().muted,
    isHollow: true,
  };
  return (
    <View testID="legend" style={styles.legend}>
      {title && <Text kind="tag">{title}</Text>}
      {[...looks.filter(({ isUnused }) => !isUnused), hollow].map(
        (look, index) => (
          <View key={index} style={styles.entry}>
            <Svg aria-hidden width={22} height={22}>
              <PinPath
                look={look}
                isHollow={look.isHollow}
                places={["M11 11"]}
              />
            </Svg>
            <Text kind="small">{look.label}</Text>
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingVertical: 4,
  },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "100%",
  },
});
