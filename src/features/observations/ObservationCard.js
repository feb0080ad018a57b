import { t } from "@lingui/core/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useCardStyle } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconDisc } from "../../../components/IconDisc";
import { Photo } from "../../../components/media/Photo";
import { Pill, PillRow } from "../../../components/Pill";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { RADIUS } from "../../../components/theme";
import { titleOf } from "../../../components/wording/observations";
import { photoIdsOf } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { metresOrKm } from "../../language/shownNumbers";
import { capturedText } from "../../language/shownTimes";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypesByKey } from "../../redux/typesSlice";
import { metresBetween } from "../../utils/geometry";
import { AccuracyPill, VerifiedPill } from "./ObservationPills";

/** `isSelected` is undefined unless the list is in selection mode. */
export const ObservationCard = memo(function ObservationCard({
  surveyId,
  observation,
  isSelected,
  concerns,
  origin,
  onPress,
  onHold,
}) {
  const type = useSelector(selectTypesByKey)[observation.type];
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const { photoStore } = useServices();
  const { isEarlier, capturedAt, accuracyM } = observation;
  const isSelecting = isSelected !== undefined && !isEarlier;
  return (
    <Tappable
      testID="observation"
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={() => onPress(observation)}
      onLongPress={onHold && !isEarlier ? () => onHold(observation) : undefined}
      style={[useCardStyle(), styles.card]}
    >
      <IconDisc icon={type.icon} colour={type.colour} size={40} />
      <View style={styles.words}>
        <Text kind="strong" numberOfLines={2}>
          {titleOf(type, observation, survey)}
        </Text>
        <Text kind="small" tone="muted">
          {capturedAt
            ? `${type.name} · ${capturedText(observation)}`
            : type.name}
        </Text>
        <PillRow>
          {accuracyM > 0 && !isEarlier && (
            <AccuracyPill accuracyM={accuracyM} />
          )}
          {isEarlier ? (
            <Pill label={t`To visit`} />
          ) : (
            <VerifiedPill verified={observation.verified} />
          )}
          {origin && (
            <Pill
              tone="accent"
              label={t`${metresOrKm(metresBetween(origin, observation))} away`}
            />
          )}
          {concerns && <Pill tone="amber" icon="alert" label={concerns} />}
        </PillRow>
      </View>
      {observation.photos && (
        <Photo
          uri={photoStore.uriOf(photoIdsOf(observation)[0], "thumbnails")}
          style={styles.thumbnail}
        />
      )}
      {isSelecting && (
        <Icon
          name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          tone={isSelected ? "accent" : "border"}
        />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 10, gap: 10 },
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS.field },
  words: { flex: 1, gap: 3 },
});
