import { valueText } from "../catalog/fieldKinds";
import { stampOf } from "../catalog/observationParts";
import { mayComeFrom } from "../formats/units";
import { mapValues, withoutNulls } from "../utils/collections";
import { readNumeral } from "../utils/numbers";
import { fold } from "../utils/text";

/**
 * An observation without the values that an earlier import took from columns which are now
 * only kept or, when the same file comes again, are now matched to another field.
 */
export function withoutMismatched(
  stored,
  { observation },
  row,
  { fileName, type },
) {
  const isSameFile = stored.sourceFile === fileName;
  const cells = isSameFile
    ? row
    : (observation.cells ?? []).filter((_, index) => !stored.cells?.[index]);
  function isMismatched(value, key) {
    if (key in observation.attributes || stampOf(stored, `attributes.${key}`))
      return false;
    const field = type.fields.find((each) => each.key === key);
    return cells.some(
      (cell) =>
        cell &&
        (fold(cell) === fold(valueText(value)) ||
          readNumeral(cell) === value ||
          (isSameFile &&
            field?.unit &&
            stored.cells?.includes(cell) &&
            mayComeFrom(field, value, readNumeral(cell)))),
    );
  }
  return {
    ...stored,
    attributes: withoutNulls(
      mapValues(stored.attributes, (value, key) =>
        isMismatched(value, key) ? null : value,
      ),
    ),
  };
}
