import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Text } from "../../../components/Text";
import { problemText } from "../../../components/wording/problems";
import { grouped } from "../../utils/numbers";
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
  return `${numbers.length === 1 ? "Row" : "Rows"} ${runs.join(", ")}${rest > 0 ? ` and ${grouped(rest)} more` : ""}`;
}

const LEFT_OUT = {
  blank: "Position is blank",
  notPoint: "Position is not a point",
  notNumber: "Position is not a number",
  outOfRange: "Position is out of range",
  zero: "Position is a 0,0 placeholder",
  noType: "Type is blank",
  tooLong: "More cells than the header",
  tooShort: "Fewer cells than the other rows",
  otherDatum: "On another datum than the other rows",
  dittoMarks:
    'Ditto marks (") joined it to the next line, so both are left out',
  deleted: "Marked as deleted in the file",
  notVisited: "A place that was not visited",
  notKept: "Outside the part that you chose",
};

export function FileReport({
  report: { name, added, updated, present, damaged, leftOut, refused, far },
  table,
}) {
  const causes = [...refused.values()];
  const lines = [
    ["Far from the rest, but imported", far],
    ...[...leftOut].map(([why, rows]) => [LEFT_OUT[why], rows]),
    ...causes
      .slice(0, MOST_CAUSES)
      .map(({ header, problem, rows }) => [
        "Kept as text",
        rows,
        `${header}: ${problemText(problem)}. `,
      ]),
    [
      "Kept as text",
      causes.slice(MOST_CAUSES).flatMap(({ rows }) => rows),
      "Other causes. ",
    ],
  ];
  return (
    <Card title={name}>
      <Fact label="New" text={grouped(added)} />
      {updated > 0 && <Fact label="With changes" text={grouped(updated)} />}
      {present > 0 && <Fact label="With nothing new" text={grouped(present)} />}
      {damaged > 0 && (
        <Fact label="Damaged, and left out" text={grouped(damaged)} />
      )}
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
