import { plural, t } from "@lingui/core/macro";
import { useMemo, useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { MapInset } from "../../../components/maps/PinMap";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { withParts } from "../../formats/mapping/positionColumns";
import { doubtAbout } from "../../formats/mapping/positionDoubts";
import { samplePairs, withSigns } from "../../formats/mapping/proposePosition";
import {
  hasOpenSign,
  hemisphereColumns,
  letterOIn,
} from "../../formats/mapping/proposeSigns";
import { hasSystemColumn } from "../../formats/mapping/systemColumn";
import { useBaseMap } from "../../hooks/useBaseMap";
import { grouped } from "../../language/shownNumbers";
import { isOnEarth, positionText } from "../../utils/geometry";
import { plainNumber } from "../../utils/numbers";
import { ColumnPicker } from "./ColumnPicker";
import { SystemPicker } from "./SystemPicker";

const HEMISPHERES = {
  lat: {
    label: t`Latitudes are`,
    options: [
      { key: "N", label: t`All north` },
      { key: "S", label: t`All south` },
    ],
  },
  lon: {
    label: t`Longitudes are`,
    options: [
      { key: "E", label: t`All east` },
      { key: "W", label: t`All west` },
    ],
  },
};

function systemHint(table, position) {
  const pairs = samplePairs(table, position);
  if (pairs.length === 0) return undefined;
  const [[y, x]] = pairs;
  const example = `${plainNumber(x)}, ${plainNumber(y)}`;
  if (!isOnEarth(y, x))
    return t`${example} is not in degrees. It is on a grid, has degrees and minutes run together, or lost its decimal points in a spreadsheet.`;
  const { mention, areWhole } = doubtAbout(table, position, pairs) ?? {};
  if (mention)
    return t`The file mentions ${mention}, so its positions may not be decimal degrees of WGS 84.`;
  return areWhole
    ? t`The positions are whole numbers, such as ${example}. As degrees, they may be 100 km out. Their decimals or minutes may be in other columns.`
    : t`The file does not say whether ${example} is in degrees or on a grid.`;
}

function HemispherePicker({ table, axis, position, onChange }) {
  const sign = position.signs?.[axis] ?? "own";
  const { label, options } = HEMISPHERES[axis];
  const columns = useMemo(() => hemisphereColumns(table, axis), [table, axis]);

  function choose(key) {
    const chosen = {
      "": "?",
      own: undefined,
      ...Object.fromEntries(columns.map((index) => [index, index])),
    };
    const next = {
      ...position,
      signs: { ...position.signs, [axis]: key in chosen ? chosen[key] : key },
    };
    onChange({ ...next, letterO: position.letterO || letterOIn(table, next) });
  }

  return (
    <OptionPicker
      label={label}
      blankLabel={t`Choose…`}
      options={[
        { key: "own", label: t`As their signs say` },
        ...columns.map((index) => ({
          key: String(index),
          label: t`As in ${table.headers[index]}`,
        })),
        ...options,
      ]}
      value={sign === "?" ? "" : sign === "O" ? position.letterO : String(sign)}
      onChange={choose}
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
    onChange(
      withSigns(
        table,
        withParts(table, { ...position, [key]: index, others: [] }),
      ),
    );
  return (
    <Card title={t`Position`}>
      {points.length > 0 && (
        <MapInset
          label={t`Map of the file's points`}
          points={points}

          baseMap={baseMap}
        />
      )}
      {system && position.letterO !== "" && !hasOpenSign(position) && (
        <Text kind="small" tone="muted">
          {points.length > 0
            ? t`Found in ${grouped(points.length)} of ${plural(table.rows.length, { one: "# row", other: "# rows" })} read so far. The first is at ${positionText(points[0])}.`
            : t`No row has a usable position. If one column holds both parts, choose it twice.`}
        </Text>
      )}
      {position.isOrderOpen && (
        <LabelledChoices
          label={t`Which comes first in ${table.headers[position.lat]}?`}
          options={[
            { key: false, label: t`Latitude` },
            { key: true, label: t`Longitude` },
          ]}
          onChange={(isSwapped) =>
            onChange({ ...position, isSwapped, isOrderOpen: false })
          }
        />
      )}
      {["lat", "lon"].map(
        (axis) =>
          (isOpen || axis in (position.signs ?? {})) && (
            <HemispherePicker
              key={axis}
              {...{ table, axis, position, onChange }}
            />
          ),
      )}
      {(position.letterO !== undefined ||
        (isOpen && table.isSampled && !table.geometries)) && (
        <LabelledChoices
          label={t`What does "O" mean in a longitude?`}
          options={[
            { key: "W", label: t`West (oeste, ouest)` },
            { key: "E", label: t`East (Ost)` },
          ]}
          value={position.letterO}
          onChange={set("letterO")}
        />
      )}
      {isOpen && !table.geometries && (
        <>
          <ColumnPicker
            table={table}
            label={t`Latitude or northing`}
            value={position.lat}
            onChange={setColumn("lat")}
          />
          <ColumnPicker
            table={table}
            label={t`Longitude or easting`}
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
      {system &&
        (isOpen || system.toDegrees) &&
        hasSystemColumn(position, system) && (
          <SwitchRow
            label={t`Leave out rows in another zone or datum`}
            value={!position.isOneSystem}
            onChange={(isOn) => set("isOneSystem")(!isOn)}
          />
        )}
      {isOpen ? (
        <SwitchRow
          label={t`Swap latitude and longitude`}
          value={position.isSwapped}
          onChange={set("isSwapped")}
        />
      ) : (
        <Button label={t`Change the position`} onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}
