import { mapValues, withoutNulls } from "../utils/collections";
import { isObject } from "../utils/text";
import { NEVER } from "../utils/time";
import { buildObservation } from "./observation";
import { PHONE_SETTINGS, PORTABLE_SETTINGS, settingsIn } from "./settings";
import { typeIdOf } from "./typeKeys";

/** The version of everything stored or shared. docs/storage.md describes it. */
export const FORMAT = 2;

function observationFrom1({ extras, ...old }, headingIndexes) {
  const cells = [];
  for (const name in extras) {
    if (!headingIndexes.has(name))
      headingIndexes.set(name, headingIndexes.size);
    cells[headingIndexes.get(name)] = extras[name];
  }
  // Format 1 kept only the time of the last change, but a re-capture shows in its own time.
  const wasRecaptured =
    old.updatedAt > old.createdAt && old.capturedAt > old.createdAt;
  return buildObservation({
    ...old,
    sessionId: null,
    cells,
    stamps: wasRecaptured ? { place: old.capturedAt } : null,
  });
}

function settingsFrom1(old) {
  const settings = settingsIn(PORTABLE_SETTINGS, old);
  return {
    settings: {
      ...settings,
      stamps: mapValues(settings, () => old.updatedAt ?? NEVER),
    },
    phone: settingsIn(PHONE_SETTINGS, old),
  };
}

/**
 * Turns each thing that format 1 held into today's, for stores, backups and type
 * files alike. What comes out is then checked as anything read is. A survey's
 * observations gather its headings in `headingIndexes`, a Map from name to index.
 */
export const FROM_FORMAT_1 = {
  observation: (old, headingIndexes) =>
    isObject(old?.attributes)
      ? observationFrom1(old, headingIndexes)
      : undefined,
  survey: (old, headingIndexes) => ({
    ...withoutNulls(old),
    headings: [...headingIndexes.keys()].map((name) => ({
      name,
      kind: "text",
    })),
  }),
  // It may have been shared, and the copies on other phones must get the same id.
  type: (old) =>
    Array.isArray(old?.fields) && old.fields.every(isObject)
      ? { ...old, id: typeIdOf(old), isShared: true, isFromFormat1: true }
      : old,
  settings: (old) => (isObject(old) ? settingsFrom1(old) : {}),
};
