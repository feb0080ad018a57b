import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { SaveBar } from "../../../components/forms/SaveBar";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { typeOptions } from "../../../components/wording/observations";
import { labelWithUnit } from "../../catalog/fieldKinds";
import { proposeMatches, targetsOf, timeFindings } from "../../formats/mapping";
import { samplePoints } from "../../formats/positions";
import { selectActiveTypes, selectTypes } from "../../redux/typesSlice";
import { ColumnPicker } from "./ColumnPicker";
import { PositionCard } from "./PositionCard";
import { QuestionsCard, questionsFor } from "./QuestionsCard";

function remarkFor({ kind, unit }) {
  if (kind === "time") return "A date with no time counts as 00:00.";
  return unit && `Read as ${unit}, with no conversion. Check the file's unit.`;
}

/** Shows how a file would be read, and lets the user change it. */
export function MappingStep({ source, task, onSettle }) {
  const { table } = source;
  const types = useSelector(selectActiveTypes);
  const [mapping, setMapping] = useState(source.mapping);
  const { isOwn, position, matches, typeKey } = mapping;
  const set = (key) => (value) => setMapping({ ...mapping, [key]: value });
  const typeOf = (wanted) => types.find(({ key }) => key === wanted);

  const findings = useMemo(
    () => timeFindings(table, { matches }),
    [table, matches],
  );
  const questions = questionsFor(mapping, findings, useSelector(selectTypes));
  const points = useMemo(
    () => samplePoints(table, { position, isOwn }),
    [table, position, isOwn],
  );

  // A column fills one field at most.
  const match = (name) => (column) =>
    set("matches")({
      ...Object.fromEntries(
        Object.entries(matches).filter(
          ([other, index]) => other !== name && index !== column,
        ),
      ),
      ...(column !== undefined && { [name]: column }),
    });

  const reason =
    (!isOwn && !typeKey && "Choose an observation type") ||
    (points.length === 0 &&
      !(table.isSampled && (table.geometries || position.lon >= 0)) &&
      "No row has a usable position") ||
    (questions.some(({ value }) => !value) &&
      "Answer what the file leaves open") ||
    undefined;

  return (
    <Screen
      title="Match columns"
      subtitle={table.name}
      footer={
        <>
          <TaskStatus task={task} />
          <SaveBar
            label="Continue"
            reason={reason}
            onPress={() => onSettle(mapping)}
          />
        </>
      }
    >
      {!isOwn && (
        <Card title="Fields">
          <OptionPicker
            label="Observation type"
            blankLabel="Choose…"
            options={typeOptions(types)}
            value={typeKey}
            onChange={(key) =>
              setMapping({
                ...mapping,
                typeKey: key,
                matches: key ? proposeMatches(table, typeOf(key)) : {},
              })
            }
          />
          {(typeKey ? targetsOf(typeOf(typeKey)) : []).map((target) => (
            <ColumnPicker
              key={target.name}
              table={table}
              label={labelWithUnit(target)}
              remark={remarkFor(target)}
              value={matches[target.name]}
              onChange={match(target.name)}
            />
          ))}
          <Text kind="small" tone="muted">
            Other columns, and values that a field can’t take, stay with each
            record as text.
          </Text>
        </Card>
      )}
      {questions.length > 0 && (
        <QuestionsCard
          questions={questions}
          onAnswer={(changes) => setMapping({ ...mapping, ...changes })}
        />
      )}
      {!isOwn && (
        <PositionCard
          table={table}
          position={position}
          points={points}
          onChange={set("position")}
        />
      )}
    </Screen>
  );
}
