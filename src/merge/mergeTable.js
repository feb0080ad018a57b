import { buildObservation } from "../catalog/observation";
import { renameParts } from "../catalog/observationParts";
import { keptColumns, ownColumnNames, STAMPS_COLUMN } from "../formats/columns";
import { timeInFileName } from "../formats/fileNames";
import { unguardText } from "../formats/formulaGuard";
import { positionAt } from "../formats/positions";
import { createRowReader } from "../formats/rowReader";
import { addToGroup } from "../utils/collections";
import { mergeEntries, outcomeOf } from "./mergeObservation";
import { compareRow, copyFromRow } from "./rowCopy";
import { createRowIds } from "./rowIds";

/** What each of a table's columns is called among the survey's headings. */
function headingNames(table, { isOwn }, target, types) {
  const exported = new Map(
    keptColumns(target.headings, types).map(({ name, key }) => [
      name,
      target.headings[key].name,
    ]),
  );
  const ours = ownColumnNames(types);
  return (index) => {
    if (!isOwn) return table.headers[index];
    const header = table.geometries
      ? table.headers[index]
      : unguardText(table.headers[index]);
    const stem = header.replace(/_imported$/, "");
    return (
      exported.get(header) ?? (ours.has(stem.toLowerCase()) ? stem : header)
    );
  };
}

/** Merges a table's rows into `target`, and accounts for each in `report`. */
export async function mergeTable(
  { table, mapping },
  { target, types, decide, report, count, now },
  progress,
) {
  const { isOwn } = mapping;
  const nameOf = headingNames(table, mapping, target, types);
  const read = createRowReader({
    table,
    mapping,
    types,
    headingIndex: (index) =>
      target.addHeading(nameOf(index), table.kinds?.[index]),
    onRefused(index, problem, rowNumber) {
      const cause = `${index} ${problem.code}`;
      if (!report.refused.has(cause))
        report.refused.set(cause, { header: nameOf(index), problem, rows: [] });
      report.refused.get(cause).rows.push(rowNumber);
    },
  });
  const idOf = createRowIds(target, mapping);
  const names = [];
  const findHeading = (index) =>
    target.findHeading((names[index] ??= nameOf(index)));
  const evidence = {
    isOwn,
    fileTime: timeInFileName(table.name),
    hasStamps: STAMPS_COLUMN.name in mapping.matches,
  };

  function asNew(observation) {
    observation.sourceFile ??= table.name;
    // What buildObservation would do, without its copies.
    const {
      session,
      capturedAt,
      createdAt = (isOwn && capturedAt) || now,
    } = observation;
    observation.createdAt = createdAt === capturedAt ? undefined : createdAt;
    if (session) {
      report.surveyName ??= session;
      observation.sourceSurvey ??= session;
      observation.session = undefined;
    }
    return observation.updatedAt || observation.verifiedAt
      ? buildObservation(observation)
      : observation;
  }

  function mergeRow(reading, row) {
    const { observation } = reading;
    const id = (observation.id = idOf(observation, row));
    if (observation.stamps)
      observation.stamps = renameParts(
        observation.stamps,
        "cells",
        target.addHeading,
      );
    const ours = target.get(id);
    if (!ours) {
      target.put(asNew(observation));
      return "added";
    }
    const theirs = ours.deletedAt
      ? asNew(observation)
      : copyFromRow(ours, reading, row, findHeading);
    let merged = mergeEntries(
      ours,
      theirs,
      decide,
      compareRow({ ...evidence, base: target.original(id) }),
    );
    // Someone else's values are not stamped, so that a later edition of their file can replace them.
    if (merged !== ours && !isOwn && !merged.deletedAt)
      merged = { ...merged, updatedAt: now };
    if (merged !== ours) target.put(merged);
    return outcomeOf(ours, merged);
  }

  for await (const batch of table.batches(progress)) {
    const { rows, rowNumbers } = batch;
    for (let index = 0; index < rows.length; index++) {
      const position = positionAt(batch, index, mapping.position, isOwn);
      const reading =
        typeof position !== "string" &&
        read(rows[index], position, rowNumbers[index]);
      if (reading)
        count(mergeRow(reading, rows[index]), reading.observation.id);
      else
        addToGroup(
          report.leftOut,
          reading === null ? "noType" : position,
          rowNumbers[index],
        );
    }
    target.flush();
  }
}
