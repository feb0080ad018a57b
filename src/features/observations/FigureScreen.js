import { plural, t } from "@lingui/core/macro";
import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { DeliveryButtons } from "../../../components/DeliveryButtons";
import { Icon } from "../../../components/Icon";
import { MapLegend } from "../../../components/maps/MapLegend";
import { MapPlate } from "../../../components/maps/MapPlate";
import { PinMap } from "../../../components/maps/PinMap";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { GUTTER, usePalette } from "../../../components/theme";
import { daysSpanned } from "../../analysis/groupings";
import { useServices } from "../../context/ServicesContext";
import { stampedFileName } from "../../formats/fileNames";
import { useActiveFilters } from "../../hooks/useActiveFilters";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { areaInView } from "../../map/camera";
import { selectSurvey } from "../../redux/surveysSlice";
import { isInArea } from "../../utils/geometry";
import { useSurveyMarks } from "./useSurveyMarks";

/** The map as it was shown, with what a report needs around it, to share as a PNG. */
export function FigureScreen({ route }) {
  const { surveyId, camera, size } = route.params;
  const palette = usePalette();
  const services = useServices();
  const delivery = useFileDelivery();
  const marks = useSurveyMarks(surveyId);
  const { name } = useSelector((state) => selectSurvey(state, surveyId));
  const filters = useActiveFilters();
  const figure = useRef(null);
  const inView = useMemo(() => {
    const area = areaInView(camera, size);
    return marks.points.filter(
      (point) => !point.isEarlier && isInArea(point, area),
    );
  }, [marks.points, camera, size]);

  const file = () => ({
    name: stampedFileName(name, "png"),
    write: async (append) => append(await services.snapshot(figure.current)),
  });

  return (
    <Screen
      fixed
      title={t`Figure`}
      footer={<DeliveryButtons delivery={delivery} file={file} />}
    >
      <ScrollView tabIndex={0}>
        <View
          ref={figure}
          collapsable={false}
          style={{ backgroundColor: palette.card }}
        >
          <View style={styles.words}>
            <Text kind="title">{name}</Text>
            <Text kind="small" tone="muted">
              {[
                plural(inView.length, {
                  one: "# observation",
                  other: "# observations",
                }),
                ...filters.map(({ label }) => label),
                daysSpanned(inView).join(" – "),
              ]
                .filter(Boolean)
                .join(" · ")}
            </Text>
          </View>
          <View style={size}>
            <PinMap {...marks} view={{ camera }}>
              <MapPlate corner="topRight" style={styles.north}>
                <Icon name="navigation" size={18} />
                <Text kind="tag">{t`N`}</Text>
              </MapPlate>
            </PinMap>
          </View>
          <View style={styles.words}>
            <MapLegend {...marks.colouring} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  north: { alignItems: "center", padding: 6 },
});
