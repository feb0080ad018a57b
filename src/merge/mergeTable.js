import { buildObservation } from "../catalog/observation";
import { renameParts } from "../catalog/observationParts";
import { keptColumns, ownColumnNames, STAMPS_COLUMN } from "../formats/columns";
import { timeInFileName } from "../formats/fileNames";
import { unguardText } from "../formats/formulaGuard";
import { isOtherHeader } from "../formats/mapping/otherHeader";
import { createKeptPositionReader } from "../formats/mapping/positionReader";
import { createRowReader } from "../formats/mapping/rowReader";
import { addToGroup, evenSample } from "../utils/collections";
import { FAR_SAMPLE, farPointTest } from "../utils/geometry";
import { UserError } from "../utils/UserError";
import { idColumnFinder } from "./idColumn";
import { mergeEntries, outcomeOf } from "./mergeObservation";
import { withoutMismatched } from "./mismatchedValues";
import { inStoredSpelling } from "./respelling";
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

async function farRows({ lats, lons, rowNumbers }, progress) {
  const sampleLons = evenSample(lons, FAR_SAMPLE);
  const isFar = farPointTest(
    evenSample(lats, FAR_SAMPLE).map((lat, at) => ({
      lat,
      lon: sampleLons[at],
    })),
  );
  const far = [];
  for (let at = 0; at < lats.length; at++) {
    if (at % 10_000 === 0) await progress(1);
    if (isFar({ lat: lats[at], lon: lons[at] })) far.push(rowNumbers[at]);
  }
  return far;
}

/** Merges a table's rows into `target`, and accounts for each in `report`. */
export async function mergeTable(
  { table, mapping },
  { target, types, decide, report, count, now, sameIds, isOnlySource },
  progress,
) {
  const { isOwn } = mapping;
  const nameOf = headingNames(table, mapping, target, types);
  const read = createRowReader({
    table,
    mapping,
    types,
    hasPlaces: target.entries().some(({ isEarlier }) => isEarlier),
    headingIndex(index) {
      const kind = table.kinds?.[index];
      // Our exports write as text whatever their format has no kind for.
      const isTold = !isOwn || kind !== "text";
      return target.addHeading(nameOf(index), isTold ? kind : undefined);
    },
    onRefused(index, problem, rowNumber) {
      // The dates that have been read already are then in doubt too.
      if (problem.code === "otherOrder")
        throw new UserError("otherOrder", {
          ...problem,
          name: table.name,
          row: rowNumber,
        });
      const cause = `${index} ${problem.code}`;
      if (!report.refused.has(cause))
        report.refused.set(cause, { header: nameOf(index), problem, rows: [] });
      report.refused.get(cause).rows.push(rowNumber);
    },
  });
  await progress(0);
  const idOf = createRowIds(target, table, mapping);
  const findByIdColumn =
    mapping.idColumn >= 0 &&
    !isOnlySource &&
    (await idColumnFinder(target, table, mapping, () => progress(0)));
  const positionAt = createKeptPositionReader(mapping);
  // Lists of numbers weigh far less than an object for each row.
  const taken = { lats: [], lons: [], rowNumbers: [] };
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

  /** Whether a changed row under a known ID is a new edition of it, or another thing, is for the user to say. */
  function identifyAndMerge(reading, batch, index, pair) {
    const { observation } = reading;
    const row = batch.rows[index];
    observation.id = idOf(observation, batch, index, pair);
    const namesake = findByIdColumn && findByIdColumn(observation, row, pair);
    if (!namesake || target.get(observation.id)) return mergeRow(reading, row);
    if (sameIds !== "add") observation.id = namesake;
    const outcome = mergeRow(reading, row);
    if (outcome !== "present") report.sameIds++;
    return outcome;
  }

  function mergeRow(reading, row) {
    const { observation } = reading;
    const { id } = observation;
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
    if (isOwn) Object.assign(observation, inStoredSpelling(observation, ours));
    const theirs = ours.deletedAt
      ? asNew(observation)
      : copyFromRow(
          isOwn
            ? ours
            : withoutMismatched(ours, reading, row, {
                fileName: table.name,
                type: types.find(({ key }) => key === ours.type),
              }),
          reading,
          row,
          findHeading,
        );
    let merged = mergeEntries(
      ours,
      theirs,
      decide,
      compareRow({ ...evidence, base: target.original(id) }),
    );
    // Someone else's values are not stamped, so that a later edition of their file can replace them.
    if (merged !== ours && !isOwn && !merged.deletedAt && !merged.sourceRow)
      merged = { ...merged, updatedAt: now };
    if (merged !== ours) target.put(merged);
    return outcomeOf(ours, merged);
  }

  let otherHeader = 0;
  for await (const batch of table.batches(progress)) {
    const { rows, rowNumbers } = batch;
    for (let index = 0; index < rows.length; index++) {
      const rowNumber = rowNumbers[index];
      const position = positionAt(batch, index);
      const reading =
        typeof position !== "string" && read(rows[index], position, rowNumber);
      if (reading) {
        if (otherHeader)
          throw new UserError("otherHeader", {
            name: table.name,
            row: otherHeader,
          });
        count(
          identifyAndMerge(reading, batch, index, position.pair),
          reading.observation.id,
        );
        taken.lats.push(position.lat);
        taken.lons.push(position.lon);
        taken.rowNumbers.push(rowNumber);
      } else {
        const reason = reading === null ? "noType" : position;
        addToGroup(report.leftOut, reason, rowNumber);
        // Before any data, it is a row of labels or units.
        if (taken.lats.length > 0 && isOtherHeader(table, mapping, rows[index]))
          otherHeader ||= rowNumber;
      }
    }
    target.flush();
  }
  report.far = await farRows(taken, progress);
}
