import { t } from "@lingui/core/macro";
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
import { labelled } from "../../language/punctuation";
import { grouped } from "../../language/shownNumbers";
import { choiceFor } from "../../merge/differences";
import { differenceText } from "./differenceText";

const KEEP_OR_TAKE = { ours: t`Keep this phone's`, theirs: t`Use the file's` };

/** In the order shown. For those with a `question`, nothing is chosen until the user chooses. */
export const DIFFERENCE_GROUPS = {
  deletedThere: {
    title: t`Deleted in the file`,
    ours: t`Keep them`,
    theirs: t`Delete them here`,
    question: t`Choose whether to delete`,
  },
  deletedHere: {
    title: t`Deleted on this phone`,
    ours: t`Leave deleted`,
    theirs: t`Bring them back`,
    question: t`Choose whether to bring back what you deleted`,
  },
  relabels: {
    ...KEEP_OR_TAKE,
    title: t`Types that were reworded`,
    text: t`With the file's words, all that you have recorded with this type would read differently, in every survey. Take them only if they mean the same.`,
    question: t`Choose which words to keep`,
  },
  unsure: {
    ...KEEP_OR_TAKE,
    title: t`Different, with no telling which is later`,
    question: t`Choose which values to keep`,
  },
  both: {
    ...KEEP_OR_TAKE,
    title: t`Changed in both`,
    text: t`The later change is proposed.`,
  },
  types: {
    ...KEEP_OR_TAKE,
    title: t`Types that differ`,
    text: t`Either way, every value keeps its unit and option.`,
  },
  newer: { ...KEEP_OR_TAKE, title: t`Changed in the file` },
  older: {
    ...KEEP_OR_TAKE,
    title: t`Already changed here`,
    text: t`The file can't say whether its value is from before that change or after. The change stays unless you choose the file's.`,
  },
};

export const isAnswered = ({ key, group }, choices) =>
  !DIFFERENCE_GROUPS[group].question || key in choices;

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

function Side({ source, text, isChosen, onPress }) {
  const palette = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={labelled(source, text)}
      onPress={onPress}
      style={[styles.side, isChosen && { backgroundColor: palette.accentTint }]}
    >
      <Icon name={radioIcon(isChosen)} tone={isChosen ? "accent" : "border"} />
      <View style={styles.words}>
        <Text>{text}</Text>
        <Text kind="small" tone={isChosen ? "accent" : "muted"}>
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
  const chosen = (difference) =>
    isAnswered(difference, choices) &&
    (choices[difference.key] ?? difference.proposed);
  const chooseAll = (side) =>
    onChange({
      ...choices,
      ...Object.fromEntries(
        differences.map((each) => [each.key, choiceFor(each, side)]),
      ),
    });
  const isAllFromFiles =
    wording.ours === KEEP_OR_TAKE.ours &&
    differences.every(({ options }) => options[0].file);
  const labels = isAllFromFiles
    ? { ...wording, ours: t`Keep the first` }
    : wording;

  return (
    <Card title={labelled(wording.title, grouped(differences.length))}>
      {wording.text && <Text tone="muted">{wording.text}</Text>}
      <Choices
        label={wording.title}
        options={["ours", "theirs"].map((key) => ({
          key,
          label: labels[key],
        }))}
        value={["ours", "theirs"].find((side) =>
          differences.every((each) => chosen(each) === choiceFor(each, side)),
        )}
        onChange={chooseAll}
      />
      {differences.slice(0, shownCount).map((difference) => {
        const { title, detail, label, texts } = differenceText(
          difference,
          typesByKey,
        );
        return (
          <View
            key={difference.key}
            testID="difference"
            role="radiogroup"
            aria-label={labelled(title, label)}
            style={styles.difference}
          >
            <Divider style={styles.divider} />
            <Text kind="strong">{title}</Text>
            <Text kind="small" tone="muted">
              {detail}
            </Text>
            <Text kind="tag">{label}</Text>
            {difference.options.map(({ id, file }, index) => (
              <Side
                key={id}
                source={file ?? t`This phone`}
                text={texts[index]}
                isChosen={chosen(difference) === id}
                onPress={() => onChange({ ...choices, [difference.key]: id })}
              />
            ))}
          </View>
        );
      })}
      {differences.length > shownCount && (
        <Button
          label={t`Show more (${grouped(differences.length - shownCount)} left)`}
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
