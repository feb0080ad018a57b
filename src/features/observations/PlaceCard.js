import { plural, t } from "@lingui/core/macro";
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
import { metres } from "../../language/shownNumbers";
import { capturedText } from "../../language/shownTimes";
import { positionText } from "../../utils/geometry";

function altitudeText({ altitude, altitudeAccuracyM, altitudeDatum }) {
  if (altitude === undefined) return t`Unknown`;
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
    <Card title={t`Location`}>
      <MapInset
        label={t`Map of the point and its accuracy circle`}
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
      <Fact label={t`Accuracy`} text={accuracyText(observation)} />
      <Fact
        label={t`Captured`}
        text={capturedText(observation, { exact: true })}
      />
      <Fact label={t`Altitude`} text={altitudeText(observation)} />
      {observation.fixCount !== undefined && (
        <Fact
          label={t`Averaged from`}
          text={plural(observation.fixCount, {
            one: "# fix",
            other: "# fixes",
          })}
        />
      )}
      {observation.mocked && (
        <Fact
          label={t`Provider`}
          text={t`Mock provider or external receiver`}
        />
      )}
      <Button
        label={t`Re-capture location`}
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
