import { Card } from "../../../components/Card";
import { looksOf } from "../../../components/maps/pinLooks";
import { MapInset } from "../../../components/maps/PinMap";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { usePalette } from "../../../components/theme";
import { useTiles } from "../../hooks/useTiles";
import { positionText } from "../../utils/geometry";
import { counted, grouped } from "../../utils/numbers";
import { ColumnPicker } from "./ColumnPicker";

export function PositionCard({ table, position, points, onChange }) {
  const [, look] = looksOf("file", "circle", usePalette().accent);
  const tiles = useTiles();
  const set = (key) => (value) => onChange({ ...position, [key]: value });
  return (
    <Card title="Position">
      {!table.geometries && (
        <>
          <ColumnPicker
            table={table}
            label="Latitude"
            value={position.lat}
            onChange={set("lat")}
          />
          <ColumnPicker
            table={table}
            label="Longitude"
            value={position.lon}
            onChange={set("lon")}
          />
        </>
      )}
      <SwitchRow
        label="Swap latitude and longitude"
        value={position.isSwapped}
        onChange={set("isSwapped")}
      />
      {points.length > 0 && (
        <MapInset
          label="Map of the file's points"
          points={points}
          lookOf={() => look}
          tiles={tiles}
        />
      )}
      <Text kind="small" tone="muted">
        {points.length > 0
          ? `Found in ${grouped(points.length)} of ${table.isSampled ? "the first " : ""}${counted(table.rows.length, "row")}. The first is at ${positionText(points[0])}.`
          : "No row has a usable position. If one column holds both parts, choose it twice."}
      </Text>
    </Card>
  );
}
