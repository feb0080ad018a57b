import { plural, t } from "@lingui/core/macro";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { IconButton } from "../../../components/Button";
import { useCardStyle } from "../../../components/Card";
import { Pill, PillRow } from "../../../components/Pill";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { grouped } from "../../language/shownNumbers";
import { dayText } from "../../language/shownTimes";
import { selectTally } from "../../redux/observationSelectors";

export const SurveyCard = memo(function SurveyCard({ survey, onOpen, onMenu }) {
  const { total, verified, earlierByType } = useFocusedSelector((state) =>
    selectTally(state, survey.id),
  );
  const longPress = Gesture.LongPress()
    .withTestId(`hold-${survey.name}`)
    .runOnJS(true)
    .onStart(() => onMenu(survey));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} style={[useCardStyle(), styles.card]}>
        {/* With no handler of its own for a long press, the row would take the release for a tap. */}
        <Tappable
          onPress={() => onOpen(survey)}
          onLongPress={() => onMenu(survey)}
          style={styles.main}
        >
          <Text kind="title">{survey.name}</Text>
          <Text kind="small" tone="muted" numberOfLines={2}>
            {[dayText(survey.createdAt), survey.notes]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          <PillRow>
            <Pill
              tone="accent"
              icon="map-marker"
              label={plural(total, {
                one: "# observation",
                other: "# observations",
              })}
            />
            <Pill
              tone={verified > 0 ? "green" : "muted"}
              icon="check-decagram"
              label={t`${grouped(verified)} verified`}
            />
            {earlierByType && <Pill icon="repeat" label={t`Repeat`} />}
          </PillRow>
        </Tappable>
        <IconButton
          label={t`Menu for ${survey.name}`}
          icon="dots-vertical"
          tone="muted"
          onPress={() => onMenu(survey)}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", padding: 0, gap: 0 },
  main: { flex: 1, gap: 6, padding: 14, paddingRight: 0 },
});
