import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { radioIcon } from "../../../components/MenuDialog";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { sideOf } from "../../merge/planImport";
import { grouped } from "../../utils/numbers";
import { differenceText } from "./differenceText";

const KEEP_OR_TAKE = { ours: "Keep this phone's", theirs: "Use the file's" };

/** In the order shown. For those with a `question`, nothing is chosen until the user chooses. */
export const DIFFERENCE_GROUPS = {
  deletedThere: {
    title: "Deleted in the file",
    ours: "Keep them",
    theirs: "Delete them here",
    question: "Choose whether to delete",
  },
  deletedHere: {
    title: "Deleted on this phone",
    ours: "Leave deleted",
    theirs: "Bring them back",
    question: "Choose whether to bring back what you deleted",
  },
  both: {
    ...KEEP_OR_TAKE,
    title: "Changed in both",
    text: "The later change is proposed.",
  },
  types: {
    ...KEEP_OR_TAKE,
    title: "Types that differ",
    text: "Either way, every value keeps its unit and option.",
  },
  newer: { ...KEEP_OR_TAKE, title: "Changed in the file" },
  older: {
    ...KEEP_OR_TAKE,
    title: "Changed on this phone",
    text: "The file seems to hold the value from before the change, so the change stays.",
  },
};

export const isAnswered = ({ key, group }, choices) =>
  !DIFFERENCE_GROUPS[group].question || key in choices || group in choices;

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

function Side({ source, text, isChosen, onPress }) {
  const palette = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${source}: ${text}`}
      onPress={onPress}
      style={[styles.side, isChosen && { backgroundColor: palette.accentTint }]}
    >
      <Icon name={radioIcon(isChosen)} tone={isChosen ? "accent" : "border"} />
      <View style={styles.words}>
        <Text>{text}</Text>
        <Text
          kind="small"
          tone={isChosen ? "accent" : "muted"}
          numberOfLines={1}
        >
          {source}
        </Text>
      </View>
    </Tappable>
  );
}

/** One group of differences, each with both values, and a choice for each or for all. */
export function DifferencesCard({
  group,
  differences,
  typesByKey,
  choices,
  onChange,
}) {
  const wording = DIFFERENCE_GROUPS[group];
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const chosenSide = (difference) =>
    isAnswered(difference, choices) && sideOf(difference, choices);
  const first = chosenSide(differences[0]);

  function chooseAll(side) {
    const next = { ...choices, [group]: side };
    for (const { key } of differences) delete next[key];
    onChange(next);
  }

  return (
    <Card title={`${wording.title}: ${grouped(differences.length)}`}>
      {wording.text && <Text tone="muted">{wording.text}</Text>}
      <Choices
        label={wording.title}
        options={["ours", "theirs"].map((key) => ({
          key,
          label: wording[key],
        }))}
        value={
          differences.every((difference) => chosenSide(difference) === first) &&
          first
        }
        onChange={chooseAll}
      />
      {differences.slice(0, shownCount).map((difference) => {
        const { title, detail, label, ...texts } = differenceText(
          difference,
          typesByKey,
        );
        return (
          <View
            key={difference.key}
            testID="difference"
            role="radiogroup"
            aria-label={`${title}: ${label}`}
            style={styles.difference}
          >
            <Divider style={styles.divider} />
            <Text kind="strong">{title}</Text>
            <Text kind="small" tone="muted">
              {detail}
            </Text>
            <Text kind="tag">{label}</Text>
            {["ours", "theirs"].map((side) => (
              <Side
                key={side}
                source={
                  side === "ours"
                    ? (difference.earlierFile ?? "This phone")
                    : difference.file
                }
                text={texts[side]}
                isChosen={chosenSide(difference) === side}
                onPress={() => onChange({ ...choices, [difference.key]: side })}
              />
            ))}
          </View>
        );
      })}
      {differences.length > shownCount && (
        <Button
          label={`Show more (${grouped(differences.length - shownCount)} left)`}
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  difference: { gap: 2 },
  divider: { marginBottom: 8 },
  side: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1 },
});
