import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Text } from "../../../components/Text";
import { problemText } from "../../../components/wording/problems";
import { grouped } from "../../utils/numbers";

const MOST_RUNS = 30;
const MOST_CAUSES = 12;

/** "Rows 2–5, 9 and 40 more". */
function rowsText(numbers) {
  const runs = [];
  let index = 0;
  while (index < numbers.length && runs.length < MOST_RUNS) {
    const first = numbers[index];
    while (numbers[index + 1] === numbers[index] + 1) index++;
    runs.push(first === numbers[index] ? first : `${first}–${numbers[index]}`);
    index++;
  }
  const rest = numbers.length - index;
  return `${numbers.length === 1 ? "Row" : "Rows"} ${runs.join(", ")}${rest > 0 ? ` and ${grouped(rest)} more` : ""}`;
}

const causeText = (header, problem) => `${header}: ${problemText(problem)}. `;

export function FileReport({
  report: { name, added, present, differing, untyped, unusable, rejected },
}) {
  const causes = [...rejected];
  const lines = [
    ["Already there", present],
    ["There, but different", differing],
    ["Left out, with no type", untyped],
    ...[...unusable].map(([why, rows]) => [`Position is ${why}`, rows]),
    ...causes
      .slice(0, MOST_CAUSES)
      .map(([cause, rows]) => [
        "Kept as text",
        rows,
        causeText(...JSON.parse(cause)),
      ]),
    [
      "Kept as text",
      causes.slice(MOST_CAUSES).flatMap(([, rows]) => rows),
      "Other causes. ",
    ],
  ];
  return (
    <Card title={name}>
      <Fact label="New" text={grouped(added)} />
      {lines.map(
        ([label, rows, cause = ""]) =>
          rows.length > 0 && (
            <View key={label + cause}>
              <Fact label={label} text={grouped(rows.length)} />
              <Text kind="small" tone="muted">
                {cause + rowsText(rows)}
              </Text>
            </View>
          ),
      )}
    </Card>
  );
}
