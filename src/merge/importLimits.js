import { checkLimits, HEADROOM } from "../catalog/limits";
import { samplePoints } from "../formats/mapping/positionReader";
import { sumOf } from "../utils/collections";

/** `{ survey, store }`, from HEADROOM, for the `parts` that go into one survey. */
export function headroomFor(parts, { isNewSurvey, isEmptyStore }) {
  const { source, mapping } = parts.length === 1 ? parts[0] : {};
  const isOurFile = source && !source.isRepeat;
  const isBackup = isOurFile && source.kind === "backup";
  const level = (isAsItWas, isOurs) =>
    isAsItWas ? "asItWas" : isOurs ? "ours" : "other";
  return {
    survey:
      HEADROOM.survey[
        level(
          isOurFile && isNewSurvey,
          isBackup || (isNewSurvey && (source || mapping?.isOwn)),
        )
      ],
    store: HEADROOM.store[level(isBackup && isEmptyStore, isBackup)],
  };
}

/** Refuses, before any is read, files that plainly hold more than their survey can. */
export function checkEstimates(parts, headroom) {
  for (const { count, table, mapping } of parts) {
    if (!table) {
      // They may all be here already.
      checkLimits({ surveyObservations: count }, HEADROOM.survey.asItWas);
      continue;
    }
    if (mapping.keep) continue;
    // Half, since a sample's rows may be shorter than the rest.
    const rows =
      (table.rowCount * samplePoints(table, mapping).length) /
      table.rows.length /
      2;
    const kept = mapping.isOwn
      ? []
      : table.rows.flatMap((row) => row.filter(Boolean).slice(2));
    const scale = rows / table.rows.length;
    checkLimits(
      {
        surveyObservations: rows,
        surveyCells: scale * kept.length,
        surveyBytes: scale * sumOf(kept, ({ length }) => length),
      },
      headroom.survey,
    );
  }
}

/** Refuses a survey that has grown too large, by itself or with the `others` in the store. */
export function checkGrowth(
  { total, filledCells, headings, bytes },
  others,
  headroom,
) {
  checkLimits(
    {
      surveyObservations: total,
      surveyCells: filledCells,
      surveyBytes: bytes,
      // Format 1 allowed any width.
      ...(headroom.survey < HEADROOM.survey.asItWas && {
        surveyHeadings: headings,
        surveyGrid: total * headings,
      }),
    },
    headroom.survey,
  );
  checkLimits(
    {
      storeObservations: others.total + total,
      storeBytes: others.bytes + bytes,
    },
    headroom.store,
  );
}
