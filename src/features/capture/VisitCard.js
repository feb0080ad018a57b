import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { IconDisc } from "../../../components/IconDisc";
import { PhotoRibbon } from "../../../components/media/PhotoRibbon";
import { Text } from "../../../components/Text";
import { titleOf } from "../../../components/wording/observations";
import { photoIdsOf } from "../../catalog/photos";
import { historyOf } from "../../catalog/places";
import { useServices } from "../../context/ServicesContext";

/** The place that is being visited, in the stead of the choice of type. */
export function VisitCard({ survey, type, place, onNotFound }) {
  const { photoStore } = useServices();
  return (
    <View style={styles.row}>
      {place?.photos ? (
        <PhotoRibbon
          ids={photoIdsOf(place)}
          uriOf={photoStore.uriOf}
          size={56}
          most={1}
        />
      ) : (
        <IconDisc icon={type.icon} colour={type.colour} size={40} />
      )}
      <View style={styles.words}>
        <Text kind="strong" numberOfLines={2}>
          {place ? titleOf(type, place, survey) : type.name}
        </Text>
        {place && historyOf(place).at(-1).notFound && (
          <Text
            kind="small"
            tone="amber"
          >{t`Not found at the last visit`}</Text>
        )}
        {Boolean(place?.note) && (
          <Text kind="small" tone="muted" numberOfLines={2}>
            {place.note}
          </Text>
        )}
      </View>
      <Button
        label={t`Not found`}
        look="tintedDanger"
        disabled={!onNotFound}
        onPress={onNotFound}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
  },
  words: { flex: 1, minWidth: 110 },
});
