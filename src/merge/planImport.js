import { surveyColumns } from "../catalog/columns";
import { buildObservation } from "../catalog/observation";
import { positionAt } from "../formats/positions";
import { createRowReader } from "../formats/rowReader";
import { newId } from "../utils/ids";
import { hashOf } from "../utils/text";
import { utcNow } from "../utils/time";
import { mergedObservation, withBlanks } from "./mergeRow";

/** How a row without an id of ours is known again: its place and a hash of its other cells. */
function fingerprint(row, { lat, lon }, source) {
  const text = row
    .filter(
      (cell, index) => cell && index !== source.lat && index !== source.lon,
    )
    .join("\n")
    .replace(/,/g, ".");
  return [Math.round(lat * 1e6), Math.round(lon * 1e6), hashOf(text)].join(" ");
}

function note(lists, key, rowNumber) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(rowNumber);
}

/**
 * Works out what importing `{ table, mapping }` sources into a survey would do,
 * writing nothing. Yields its progress. Returns the `added` observations, the `changed`
 * ones as the files would have them, and a report on each file by row number.
 */
export function* planImport(sources, { sessionId, existing, types }) {
  const now = utcNow();
  const known = new Map();
  const seenRows = new Map();
  function remember(observation) {
    known.set(observation.id, observation);
    if (observation.sourceRow)
      seenRows.set(
        observation.sourceRow,
        (seenRows.get(observation.sourceRow) ?? 0) + 1,
      );
  }
  existing.forEach(remember);
  const extraKeys = new Map(
    surveyColumns(existing, types).flatMap((column) =>
      column.isExtra ? [[column.name, column.key]] : [],
    ),
  );

  const added = [];
  const changed = new Map();
  const reports = [];

  for (const { table, mapping } of sources) {
    const { name, rows, rowNumbers } = table;
    const report = {
      name,
      added: 0,
      present: [],
      differing: [],
      untyped: [],
      unusable: new Map(),
      rejected: new Map(),
    };
    const onRejected = (header, problem, index) =>
      note(
        report.rejected,
        JSON.stringify([header, problem]),
        rowNumbers[index],
      );
    const read = createRowReader({
      table,
      mapping,
      types,
      extraKeys,
      onRejected,
    });
    // Identical rows in one file are all kept, and are matched one for one the next time.
    const repeats = new Map();
    const placesById = new Map();

    for (let index = 0; index < rows.length; index++) {
      if (index % 500 === 0)
        yield (reports.length + index / rows.length) / sources.length;
      const position = positionAt(
        table,
        index,
        mapping.position,
        mapping.isOwn,
      );
      if (typeof position === "string") {
        note(report.unusable, position, rowNumbers[index]);
        continue;
      }

      const row = read(index, position);
      if (!row) {
        report.untyped.push(rowNumbers[index]);
        continue;
      }

      const { parts } = row;
      // A row that was copied, id and all, and then given another place is another point.
      const first = placesById.get(parts.id);
      if (first && (first.lat !== position.lat || first.lon !== position.lon))
        parts.id = null;
      else if (parts.id) placesById.set(parts.id, position);
      if (known.has(parts.id)) {
        const merged = mergedObservation(
          changed.get(parts.id) ?? known.get(parts.id),
          row,
          name,
          now,
        );
        if (merged) changed.set(parts.id, merged);
        (merged ? report.differing : report.present).push(rowNumbers[index]);
        continue;
      }

      if (!parts.id) {
        parts.sourceRow = fingerprint(rows[index], position, mapping.position);
        repeats.set(parts.sourceRow, (repeats.get(parts.sourceRow) ?? 0) + 1);
        if (repeats.get(parts.sourceRow) <= seenRows.get(parts.sourceRow)) {
          report.present.push(rowNumbers[index]);
          continue;
        }
        parts.id = newId();
      }

      parts.sessionId = sessionId;
      parts.attributes = withBlanks(row.type, row.attributes);
      parts.extras = row.extras;
      parts.sourceFile ??= name;
      parts.sourceSurvey ??= parts.session;
      const observation = buildObservation(parts, now);
      remember(observation);
      added.push(observation);
      report.added++;
    }
    reports.push(report);
  }
  return { added, changed: [...changed.values()], reports };
}

/** The observations to store for a plan, given the survey's name and which side wins where they differ. */
export function plannedObservations({ added, changed }, surveyName, filesWin) {
  return (filesWin ? added.concat(changed) : added).map((observation) =>
    observation.sourceSurvey === surveyName
      ? { ...observation, sourceSurvey: null }
      : observation,
  );
}
