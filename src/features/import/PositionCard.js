import { useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { MapInset } from "../../../components/maps/PinMap";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { samplePairs } from "../../formats/mapping/proposePosition";
import { useBaseMap } from "../../hooks/useBaseMap";
import { isOnEarth, positionText } from "../../utils/geometry";
import { counted, grouped, plainNumber } from "../../utils/numbers";
import { ColumnPicker } from "./ColumnPicker";
import { SystemPicker } from "./SystemPicker";

const HEMISPHERES = {
  lat: {
    label: "Latitudes are",
    options: [
      { key: "N", label: "All north" },
      { key: "S", label: "All south" },
    ],
  },
  lon: {
    label: "Longitudes are",
    options: [
      { key: "E", label: "All east" },
      { key: "W", label: "All west" },
    ],
  },
};

function systemHint(table, position) {
  const [y, x] = samplePairs(table, position)[0] ?? [];
  if (y === undefined) return undefined;
  const example = `${plainNumber(x)}, ${plainNumber(y)}`;
  return isOnEarth(y, x)
    ? `The file does not say whether ${example} is in degrees or on a grid.`
    : `${example} is not in degrees. It is on a grid, or its decimal points were lost in a spreadsheet.`;
}

function HemispherePicker({ table, axis, position: { signs }, onChange }) {
  const sign = signs?.[axis] ?? "";
  const { label, options } = HEMISPHERES[axis];
  const fromColumn =
    typeof sign === "number"
      ? [{ key: "column", label: `As in ${table.headers[sign]}` }]
      : [];
  return (
    <OptionPicker
      label={label}
      blankLabel="As their signs say"
      options={[...fromColumn, ...options]}
      value={fromColumn[0]?.key ?? sign}
      onChange={(key) =>
        key !== "column" && onChange({ ...signs, [axis]: key })
      }
    />
  );
}

export function PositionCard({
  table,
  position,
  found: { points, system, error },
  onChange,
}) {
  const baseMap = useBaseMap();
  const [isOpen, setOpen] = useState(
    !table.geometries && position.lat === undefined,
  );
  const set = (key) => (value) => onChange({ ...position, [key]: value });
  const setColumn = (key) => (index) =>
    onChange({ ...position, [key]: index, others: [] });
  return (
    <Card title="Position">
      {points.length > 0 && (
        <MapInset
          label="Map of the file's points"
          points={points}

          baseMap={baseMap}
        />
      )}
      {system && (
        <Text kind="small" tone="muted">
          {points.length > 0
            ? `Found in ${grouped(points.length)} of ${table.isSampled ? "the first " : ""}${counted(table.rows.length, "row")}. The first is at ${positionText(points[0])}.`
            : "No row has a usable position. If one column holds both parts, choose it twice."}
        </Text>
      )}
      {position.isOrderOpen && (
        <LabelledChoices
          label={`Which comes first in ${table.headers[position.lat]}?`}
          options={[
            { key: false, label: "Latitude" },
            { key: true, label: "Longitude" },
          ]}
          onChange={(isSwapped) =>
            onChange({ ...position, isSwapped, isOrderOpen: false })
          }
        />
      )}
      {isOpen && !table.geometries && (
        <>
          <ColumnPicker
            table={table}
            label="Latitude or northing"
            value={position.lat}
            onChange={setColumn("lat")}
          />
          <ColumnPicker
            table={table}
            label="Longitude or easting"
            value={position.lon}
            onChange={setColumn("lon")}
          />
        </>
      )}
      {(isOpen || !system || system.toDegrees) && (
        <SystemPicker
          value={position.system}
          system={system}
          error={error}
          hint={systemHint(table, position)}
          onChange={set("system")}
        />
      )}
      {isOpen ? (
        <>
          <SwitchRow
            label="Swap latitude and longitude"
            value={position.isSwapped}
            onChange={set("isSwapped")}
          />
          {["lat", "lon"].map((axis) => (
            <HemispherePicker
              key={axis}
              {...{ table, axis, position }}
              onChange={set("signs")}
            />
          ))}
        </>
      ) : (
        <Button label="Change the position" onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}
