import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { PhotoRibbon } from "../../../components/media/PhotoRibbon";
import { Text } from "../../../components/Text";
import { usePalette } from "../../../components/theme";
import { attributeRows } from "../../../components/wording/observations";
import { photoIdsOf } from "../../catalog/photos";
import { historyOf } from "../../catalog/places";
import { useServices } from "../../context/ServicesContext";
import { capturedText } from "../../language/shownTimes";
import {
  selectObservations,
  selectPlace,
} from "../../redux/observationSelectors";
import { selectTypesByKey } from "../../redux/typesSlice";

/** Every visit to an observation's place, the latest first. */
export function VisitsCard({ survey, observation }) {
  const palette = usePalette();
  const typesByKey = useSelector(selectTypesByKey);
  const { photoStore } = useServices();
  const { placeId } = observation;
  const place = useSelector((state) => selectPlace(state, survey.id, placeId));
  const observations = useSelector((state) =>
    selectObservations(state, survey.id),
  );
  const visits = [
    ...(place ? historyOf(place) : []),
    ...observations.filter((other) => other.placeId === placeId),
  ].reverse();
  return (
    <Card title={t`Visits to this place`}>
      {visits.map((visit) => (
        <View
          key={visit.id}
          testID="visit"
          style={[
            styles.visit,
            {
              borderColor:
                visit === observation ? palette.accent : palette.hairline,
            },
          ]}
        >
          <Text kind="small" tone="muted">
            {[
              visit.capturedAt && capturedText(visit),
              visit.isEarlier && visit.sourceSurvey,
              visit.observer,
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          <Text>
            {visit.notFound
              ? t`Not found`
              : attributeRows(typesByKey[visit.type], visit)
                  .filter(({ key }) => key in visit.attributes)
                  .map(({ text }) => text)
                  .join(" · ")}
          </Text>
          {visit.photos && visit !== observation && (
            <PhotoRibbon
              ids={photoIdsOf(visit)}
              uriOf={photoStore.uriOf}
              size={56}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  visit: { borderLeftWidth: 3, paddingLeft: 10, gap: 2 },
});
