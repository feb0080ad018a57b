import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Text } from "../../../components/Text";
import { problemText } from "../../../components/wording/problems";
import { labelled } from "../../language/punctuation";
import { grouped } from "../../language/shownNumbers";
import { LeftOutRows } from "./LeftOutRows";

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
  const rows = runs.join(", ");
  if (rest > 0) return t`Rows ${rows} and ${grouped(rest)} more`;
  return plural(numbers.length, { one: `Row ${rows}`, other: `Rows ${rows}` });
}

const LEFT_OUT = {
  blank: t`Position is blank`,
  notPoint: t`Position is not a point`,
  notNumber: t`Position is not a number`,
  letterO: t`"O" may be west or east. Say which under Change the position`,
  someLettered: t`Only some rows give a hemisphere. Choose it under Change the position`,
  outOfRange: t`Position is out of range`,
  notOnGrid: t`Position is in degrees, but the coordinate system is a grid`,
  zero: t`Position is a 0,0 placeholder`,
  noType: t`Type is blank`,
  tooLong: t`More cells than the header`,
  tooShort: t`Fewer cells than the other rows`,
  otherDatum: t`In another UTM zone or datum`,
  dittoMarks: t`Ditto marks (") joined it to the next line, so both are left out`,
  deleted: t`Marked as deleted in the file`,
  notVisited: t`A place that was not visited`,
  notKept: t`Outside the part that you chose`,
};

export function FileReport({
  report: { name, added, updated, present, damaged, leftOut, refused, far },
  table,
}) {
  const causes = [...refused.values()];
  const lines = [
    [t`Far from the rest, but imported`, far],
    ...[...leftOut].map(([why, rows]) => [LEFT_OUT[why], rows]),
    ...causes
      .slice(0, MOST_CAUSES)
      .map(({ header, problem, rows }) => [
        t`Kept as text`,
        rows,
        `${labelled(header, problemText(problem))}.`,
      ]),
    [
      t`Kept as text`,
      causes.slice(MOST_CAUSES).flatMap(({ rows }) => rows),
      t`Other causes.`,
    ],
  ];
  return (
    <Card title={name}>
      <Fact label={t`New`} text={grouped(added)} />
      {updated > 0 && <Fact label={t`With changes`} text={grouped(updated)} />}
      {present > 0 && (
        <Fact label={t`With nothing new`} text={grouped(present)} />
      )}
      {damaged > 0 && (
        <Fact label={t`Damaged, and left out`} text={grouped(damaged)} />
      )}
      {lines.map(
        ([label, rows, cause = ""]) =>
          rows.length > 0 && (
            <View key={label + cause}>
              <Fact label={label} text={grouped(rows.length)} />
              <Text kind="small" tone="muted">
                {[cause, rowsText(rows)].join(" ").trim()}
              </Text>
            </View>
          ),
      )}
      {[...leftOut.keys()].some((why) => why !== "notKept") && (
        <LeftOutRows
          table={table}
          report={{ leftOut }}
          reasonText={(code) => LEFT_OUT[code]}
        />
      )}
    </Card>
  );
}
