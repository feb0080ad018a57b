import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { SaveBar } from "../../../components/forms/SaveBar";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { labelWithUnit } from "../../catalog/fieldKinds";
import { selectActiveTypes } from "../../redux/typesSlice";
import { ColumnPicker } from "./ColumnPicker";
import { proposeMatches, targetsOf, timeFindings } from "./mapping";
import { PositionCard } from "./PositionCard";
import { positionAt } from "./positions";

const ORDERS = [
  { key: "day", label: "Day first" },
  { key: "month", label: "Month first" },
];

const ZONES = [
  { key: "utc", label: "UTC" },
  { key: "phone", label: "This phone's time zone" },
];

function remarkFor({ kind, unit }) {
  if (kind === "time") return "A date with no time counts as 00:00.";
  return unit && `Read as ${unit}, with no conversion. Check the file's unit.`;
}

/** Shows how a file would be read, and lets the user change it. */
export function MappingStep({ source, task, onSettle }) {
  const { table } = source;
  const types = useSelector(selectActiveTypes);
  const [mapping, setMapping] = useState(source.mapping);
  const { isOwn, position, matches, typeKey, order = "", zone = "" } = mapping;
  const set = (key) => (value) => setMapping({ ...mapping, [key]: value });
  const typeOf = (wanted) => types.find(({ key }) => key === wanted);

  const { orderExample, zoneExample } = useMemo(
    () => timeFindings(table, { matches }),
    [table, matches],
  );
  const points = useMemo(
    () =>
      table.rows
        .map((_, index) => positionAt(table, index, position, isOwn))
        .filter((found) => typeof found !== "string"),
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
    (points.length === 0 && "No row has a usable position") ||
    (orderExample && !order && "Choose the order of the dates") ||
    (zoneExample && !zone && "Choose the time zone") ||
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
            options={types.map(({ key, name }) => ({ key, label: name }))}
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
      {(orderExample || zoneExample) && (
        <Card title="Dates and times">
          {orderExample && (
            <OptionPicker
              label="Date order"
              hint={`${orderExample} could be read either way`}
              blankLabel="Choose…"
              options={ORDERS}
              value={order}
              onChange={set("order")}
            />
          )}
          {zoneExample && (
            <OptionPicker
              label="Time zone"
              hint={`${zoneExample} names no zone`}
              blankLabel="Choose…"
              options={ZONES}
              value={zone}
              onChange={set("zone")}
            />
          )}
        </Card>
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
