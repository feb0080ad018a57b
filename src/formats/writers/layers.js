import { valueText } from "../../catalog/fieldKinds";
import { groupBy } from "../../utils/collections";
import { TYPE_ID_COLUMN } from "../columns";

function getterOf(column, type, survey) {
  const { key, name, kind } = column;
  if (column.isKept) return ({ cells }) => cells?.[key] || undefined;
  if (name === "session") return () => survey.name;
  if (name === TYPE_ID_COLUMN.name) return () => type.id;
  const get =
    column.get ??
    (column.typeKey
      ? ({ attributes }) => attributes[key]
      : (observation) => observation[key]);
  return kind === "choices"
    ? (observation) => get(observation) && valueText(get(observation))
    : get;
}

/** `{ type, observations, columns }` for each type in an export, with only its own columns, each with `get(observation)`. */
export function layersByType({ survey, types, columns, chosen }) {
  const byType = groupBy(chosen, ({ type }) => type);
  return types
    .filter(({ key }) => byType.has(key))
    .map((type) => ({
      type,
      observations: byType.get(type.key),
      columns: columns
        .filter(({ typeKey = type.key }) => typeKey === type.key)
        .map((column) => ({ ...column, get: getterOf(column, type, survey) })),
    }));
}
