import { plural, t } from "@lingui/core/macro";
import { useCallback, useMemo, useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Strip } from "../../../components/Choices";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { TextBox } from "../../../components/forms/TextBox";
import { LiveText } from "../../../components/LiveText";
import { MapInset } from "../../../components/maps/PinMap";
import { createPositionReader } from "../../formats/mapping/positionReader";
import { samplesOf } from "../../formats/mapping/samples";
import { useBaseMap } from "../../hooks/useBaseMap";
import { areaInView } from "../../map/camera";
import { isInArea } from "../../utils/geometry";
import { fold } from "../../utils/text";
import { ColumnPicker } from "./ColumnPicker";

const PARTS = [
  { key: "all", label: t`All` },
  { key: "area", label: t`In an area` },
  { key: "value", label: t`With a value` },
];

const MOST_MAPPED = 30_000;
const MOST_OFFERED = 8;

/** An even share of the whole file's points. */
async function overviewOf(table, mapping, progress) {
  const positionAt = createPositionReader(mapping);
  const stride = Math.ceil(table.rowCount / MOST_MAPPED);
  const points = [];
  let count = 0;
  for await (const batch of table.batches(progress)) {
    batch.rows.forEach((_, index) => {
      const { lat, lon } = count++ % stride === 0 && positionAt(batch, index);
      if (lat !== undefined) points.push({ lat, lon });
    });
  }
  return { points, stride };
}

function AreaChoice({ overview: { points, stride }, area, onChange }) {
  const inside = useMemo(
    () => (area ? points.filter((point) => isInArea(point, area)).length : 0),
    [points, area],
  );
  return (
    <>
      <MapInset
        height={320}
        label={t`Map of the area to import`}
        points={points}

        baseMap={useBaseMap()}
        onPick={() => {}}
        onShown={onChange}
      />
      <LiveText
        kind="small"
        tone="muted"
      >{t`Move the map until it shows your area. It now holds about ${plural(inside * stride, { one: "# row", other: "# rows" })}.`}</LiveText>
    </>
  );
}

function ValueChoice({ table, keep, onChange }) {
  const values = [...new Set(samplesOf(table, keep.column, Infinity))];
  const offered = values.filter(
    (value) => value !== keep.value && fold(value).includes(fold(keep.value)),
  );
  const setValue = (value) => onChange({ ...keep, value });
  return (
    <>
      <ColumnPicker
        table={table}
        label={t`Column`}
        value={keep.column}
        onChange={(column) => onChange({ column, value: "" })}
      />
      <FieldFrame label={t`Value`}>
        <TextBox label={t`Value`} value={keep.value} onChange={setValue} />
        <Strip>
          {offered.slice(0, MOST_OFFERED).map((value) => (
            <Button
              key={value}

              label={value.slice(0, 40)}
              onPress={() => setValue(value)}
            />
          ))}
        </Strip>
      </FieldFrame>
    </>
  );
}

/** Which of a file's rows to import. `onChange` must be stable. */
export function PartCard({ table, mapping, task, onChange }) {
  const { keep } = mapping;
  const [overview, setOverview] = useState(null);
  const part = keep?.area ? "area" : keep ? "value" : "all";
  const setArea = useCallback(
    ({ camera, size }) =>
      onChange({ keep: { area: areaInView(camera, size) } }),
    [onChange],
  );

  function choose(key) {
    if (key === "area")
      return task.start(async (step) =>
        setOverview(
          await overviewOf(table, mapping, step(t`Mapping the whole file`)),
        ),
      );
    setOverview(null);
    onChange({ keep: key === "value" ? { value: "" } : undefined });
  }

  return (
    <Card>
      <LabelledChoices
        label={t`Rows to import`}
        options={PARTS}
        value={part}
        onChange={choose}
      />
      {overview && (
        <AreaChoice overview={overview} area={keep?.area} onChange={setArea} />
      )}
      {part === "value" && (
        <ValueChoice
          table={table}
          keep={keep}
          onChange={(next) => onChange({ keep: next })}
        />
      )}
    </Card>
  );
}
