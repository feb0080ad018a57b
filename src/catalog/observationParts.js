import { groupBy } from "../utils/collections";
import { laterThan } from "../utils/time";
import {
  buildObservation,
  createdAtOf,
  OBSERVATION_FIELDS,
} from "./observation";

// A part is what changes and merges as one: "place", "status", "note", "type",
// or one entry such as "attributes.lux", "cells.3" or "photos.<id>".

const FIELDS_BY_PART = groupBy(
  OBSERVATION_FIELDS.filter(({ part }) => part),
  ({ part }) => part,
);
const COLLECTIONS = OBSERVATION_FIELDS.filter(({ eachIsPart }) => eachIsPart);

/** When a part last changed, or "" if it is as it was created. */
export const stampOf = ({ stamps, verifiedAt }, part) =>
  stamps?.[part] ?? (part === "status" ? verifiedAt : "") ?? "";

export const isSameValue = (a = "", b = "") =>
  a === b ||
  (Array.isArray(a) &&
    Array.isArray(b) &&
    a.length === b.length &&
    a.every((key) => b.includes(key)));

/** The parts whose values differ between two copies of an observation. */
export function differingParts(a, b) {
  const parts = [];
  FIELDS_BY_PART.forEach((fields, part) => {
    // Being verified at two different times is no disagreement.
    if (fields.some(({ key }) => a[key] !== b[key] && key !== "verifiedAt"))
      parts.push(part);
  });
  for (const { key } of COLLECTIONS) {
    if (a[key] === b[key]) continue;
    for (const entry in { ...a[key], ...b[key] })
      if (!isSameValue(a[key]?.[entry], b[key]?.[entry]))
        parts.push(`${key}.${entry}`);
  }
  return parts;
}

/** The observation with one part as `source` has it, stamped as given. */
export function withPart(
  observation,
  part,
  source,
  stamp = stampOf(source, part),
) {
  const next = {
    ...observation,
    createdAt: createdAtOf(observation),
    stamps: { ...observation.stamps, [part]: stamp || undefined },
  };
  const [collection, entry] = part.split(".");
  if (entry === undefined) {
    for (const { key } of FIELDS_BY_PART.get(part) ?? [])
      next[key] = source[key];
  } else {
    next[collection] = Object.assign(
      collection === "cells" ? [] : {},
      observation[collection],
      { [entry]: source[collection]?.[entry] },
    );
  }
  return buildObservation(next);
}

/** Applies a user's changes, stamping each part that they alter. With none altered, gives the same object. */
export function reviseObservation(observation, changes, now) {
  const next = buildObservation({
    ...observation,
    createdAt: createdAtOf(observation),
    ...changes,
  });
  const parts = differingParts(observation, next);
  if (parts.length === 0) return observation;
  next.stamps = { ...observation.stamps };
  for (const part of parts)
    next.stamps[part] = laterThan(stampOf(observation, part), now);
  return buildObservation(next);
}

/** Stamps with the entries of one collection under other keys. */
export const renameParts = (stamps, collection, keyFor) =>
  stamps &&
  Object.fromEntries(
    Object.entries(stamps).map(([part, stamp]) => [
      part.startsWith(`${collection}.`)
        ? `${collection}.${keyFor(part.slice(collection.length + 1))}`
        : part,
      stamp,
    ]),
  );
