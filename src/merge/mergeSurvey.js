import { typesByKeyWith } from "../catalog/builtInTypes";
import { columnName } from "../catalog/fieldKinds";
import { buildObservation } from "../catalog/observation";
import { isValidEntry } from "../catalog/observationCheck";
import { renameParts } from "../catalog/observationParts";
import { photoPath } from "../catalog/photos";
import { earlierVisitId } from "../catalog/places";
import { UserError } from "../utils/UserError";
import { mergeEntries, outcomeOf } from "./mergeObservation";

/** Makes a function that puts a file's observation under this phone's type, field and heading keys. */
function localiser(headingIndexes, typeMatches) {
  const hasSameHeadings = headingIndexes.every((index, at) => index === at);
  return (entry) => {
    let local = entry;
    const { key = entry.type, fieldKeys } = typeMatches.get(entry.type) ?? {};
    if (key !== entry.type) local = { ...local, type: key };
    if (fieldKeys?.size > 0) {
      const keyFor = (fieldKey) => fieldKeys.get(fieldKey) ?? fieldKey;
      const attributes = Object.fromEntries(
        Object.entries(entry.attributes).map(([fieldKey, value]) => [
          keyFor(fieldKey),
          value,
        ]),
      );
      local = buildObservation({
        ...local,
        attributes,
        stamps: renameParts(local.stamps, "attributes", keyFor),
      });
    }
    if (!hasSameHeadings) {
      const cells = [];
      entry.cells?.forEach((cell, at) => (cells[headingIndexes[at]] = cell));
      local = buildObservation({
        ...local,
        cells,
        stamps: renameParts(local.stamps, "cells", (at) => headingIndexes[at]),
      });
    }
    return local;
  };
}

/** `ours` without the texts that an export left for fields which this phone then lacked, and which `theirs` fills. */
function withoutKeptValues(ours, theirs, target) {
  if (!ours.cells) return ours;
  const indexes = Object.keys(theirs.attributes ?? {})
    .filter((key) => !(key in ours.attributes))
    .map((key) => target.findHeading(columnName({ key: ours.type }, { key })))
    .filter((index) => ours.cells[index] && !theirs.cells?.[index]);
  return indexes.length === 0
    ? ours
    : buildObservation({
        ...ours,
        cells: ours.cells.map((cell, index) =>
          indexes.includes(index) ? "" : cell,
        ),
      });
}

/** Merges one survey of one of our own files into `target`. A damaged observation is counted, and the rest come in. */
export async function mergeSurvey(
  { source, survey, count: expected, batches, typeMatches },
  { target, decide, report, count, photos },
  progress,
) {
  const typesByKey = typesByKeyWith(source.types);
  const localise = localiser(
    survey.headings.map(({ name, kind }) => target.addHeading(name, kind)),
    typeMatches,
  );
  // A backup's observations come back as they were. A shared survey's say where they came from.
  const origin = source.kind === "survey" && {
    sourceFile: source.name,
    sourceSurvey: survey.name,
  };
  report.surveyName ??= survey.name;

  let [whole, damaged] = [0, 0];
  for await (const entries of batches(progress)) {
    for (const entry of entries) {
      if (
        !isValidEntry(entry, typesByKey) ||
        entry.cells?.length > survey.headings.length
      ) {
        damaged++;
        continue;
      }
      if (entry.isEarlier && target.get(earlierVisitId(entry.id)))
        throw new UserError("ownRepeat", { name: source.name });
      if (!entry.deletedAt) whole++;
      const ours = target.get(entry.id);
      let theirs = entry.deletedAt ? entry : localise(entry);
      if (origin && !theirs.deletedAt)
        theirs = {
          ...theirs,
          sourceFile: theirs.sourceFile ?? origin.sourceFile,
          sourceSurvey: theirs.sourceSurvey ?? origin.sourceSurvey,
        };
      const merged = ours
        ? mergeEntries(withoutKeptValues(ours, theirs, target), theirs, decide)
        : theirs;
      if (merged !== ours) target.put(merged);
      for (const id in merged.photos)
        if (source.entries?.has(photoPath(id))) photos.set(id, source.entries);
      const outcome = outcomeOf(ours, merged);
      if (entry.isEarlier) report.earlier += Number(outcome === "added");
      else if (!entry.deletedAt || outcome === "deleted")
        count(outcome, entry.id);
    }
    target.flush();
  }
  // The phone that wrote the file counted any that it could not read.
  report.damaged += Math.max(damaged, expected - whole);
}
