import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { MapInset } from "../../../components/maps/PinMap";
import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { accuracyText } from "../../../components/wording/observations";
import { showValue } from "../../catalog/fieldKinds";
import { ALTITUDE_DATUM } from "../../catalog/observation";
import { useBaseMap } from "../../hooks/useBaseMap";
import { positionText } from "../../utils/geometry";
import { counted, metres } from "../../utils/numbers";
import { capturedText } from "../../utils/time";

function altitudeText({ altitude, altitudeAccuracyM, altitudeDatum }) {
  if (altitude === undefined) return "Unknown";
  const parts = [
    metres(altitude),
    altitudeAccuracyM && `±${metres(altitudeAccuracyM)}`,
    altitudeDatum && showValue(ALTITUDE_DATUM, altitudeDatum),
  ];
  return parts.filter(Boolean).join(" ");
}

export function PlaceCard({ observation, type, onRecapture }) {
  const palette = usePalette();
  const baseMap = useBaseMap();
  const points = useMemo(() => [observation], [observation]);

  return (
    <Card title="Location">
      <MapInset
        label="Map of the point and its accuracy circle"
        points={points}
        shape={type.shape}
        colour={type.colour}
        circleM={observation.accuracyM}
        baseMap={baseMap}
      >
        <View style={[styles.chip, { backgroundColor: palette.darkFill }]}>
          <Text
            kind="mono"
            tone="inverse"
            selectable
            maxFontSizeMultiplier={1.3}
            style={styles.chipText}
          >
            {positionText(observation)}
          </Text>
        </View>
      </MapInset>
      <Fact label="Accuracy" text={accuracyText(observation)} />
      <Fact
        label="Captured"
        text={capturedText(observation, { exact: true })}
      />
      <Fact label="Altitude" text={altitudeText(observation)} />
      {observation.fixCount !== undefined && (
        <Fact
          label="Averaged from"
          text={counted(observation.fixCount, "fix", "fixes")}
        />
      )}
      {observation.mocked && (
        <Fact label="Provider" text="Mock provider or external receiver" />
      )}
      <Button
        label="Re-capture location"
        icon="crosshairs-gps"
        onPress={onRecapture}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: "absolute",
    top: 8,
    left: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  chipText: { fontSize: 13 },
});
