import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { IconButton } from "../../../components/Button";
import { useCardStyle } from "../../../components/Card";
import { Pill, PillRow } from "../../../components/Pill";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { selectTally } from "../../redux/observationSelectors";
import { counted, grouped } from "../../utils/numbers";
import { dayText } from "../../utils/time";

export const SurveyCard = memo(function SurveyCard({
  session,
  onOpen,
  onMenu,
}) {
  const { total, verified } = useFocusedSelector((state) =>
    selectTally(state, session.id),
  );
  const longPress = Gesture.LongPress()
    .withTestId(`hold-${session.name}`)
    .runOnJS(true)
    .onStart(() => onMenu(session));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} style={[useCardStyle(), styles.card]}>
        {/* With no handler of its own for a long press, the row would take the release for a tap. */}
        <Tappable
          onPress={() => onOpen(session)}
          onLongPress={() => onMenu(session)}
          style={styles.main}
        >
          <Text kind="title">{session.name}</Text>
          <Text kind="small" tone="muted" numberOfLines={2}>
            {[dayText(session.createdAt), session.notes]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          <PillRow>
            <Pill
              tone="accent"
              icon="map-marker"
              label={counted(total, "observation")}
            />
            <Pill
              tone={verified > 0 ? "green" : "muted"}
              icon="check-decagram"
              label={`${grouped(verified)} verified`}
            />
          </PillRow>
        </Tappable>
        <IconButton
          label={`Menu for ${session.name}`}
          icon="dots-vertical"
          tone="muted"
          onPress={() => onMenu(session)}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", padding: 0, gap: 0 },
  main: { flex: 1, gap: 6, padding: 14, paddingRight: 0 },
});
