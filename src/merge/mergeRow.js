import { buildObservation } from "../catalog/observation";

// These say where an observation has been, not what was observed.
const BOOKKEEPING = [
  "id",
  "session",
  "createdAt",
  "updatedAt",
  "verifiedAt",
  "sourceFile",
  "sourceSurvey",
];
// An observation that has these never loses them.
const NEVER_BLANKED = ["accuracyM", "capturedAt"];

// Spreadsheets and GIS tools round off last digits and milliseconds. That is no edit.
function agrees(stored, incoming) {
  if (typeof stored !== "number" || typeof incoming !== "number")
    return (stored ?? null) === incoming;
  return (
    Math.abs(stored - incoming) < 1e-7 * Math.max(1, Math.abs(stored) / 1e6)
  );
}

const isSameMoment = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) < 1000;

function differences(stored, incoming, isIgnored) {
  let changes = null;
  for (const key in incoming) {
    if (agrees(stored?.[key], incoming[key]) || isIgnored?.(key)) continue;
    (changes ??= {})[key] = incoming[key];
  }
  return changes;
}

export function withBlanks(type, attributes) {
  const whole = {};
  for (let index = 0; index < type.fields.length; index++) {
    const { key } = type.fields[index];
    whole[key] = attributes[key] ?? null;
  }
  return whole;
}

/** The stored observation with a row's values over it, or null if they say the same. */
export function mergedObservation(
  stored,
  { type, parts, attributes, extras },
  sourceFile,
  now,
) {
  const changes = differences(
    stored,
    parts,
    (key) =>
      BOOKKEEPING.includes(key) ||
      (parts[key] === null && NEVER_BLANKED.includes(key)) ||
      (key === "capturedAt" &&
        isSameMoment(stored.capturedAt, parts.capturedAt)),
  );
  const newAttributes = differences(stored.attributes, attributes);
  const newExtras = differences(stored.extras, extras);
  if (!changes && !newAttributes && !newExtras) return null;
  return buildObservation({
    ...stored,
    // As after a re-capture, a point that has moved is no longer verified.
    ...(changes &&
      ("lat" in changes || "lon" in changes) && { verified: false }),
    ...changes,
    verifiedAt: stored.verifiedAt ?? parts.verifiedAt,
    attributes: withBlanks(
      type,
      changes?.type ? attributes : { ...stored.attributes, ...newAttributes },
    ),
    extras: newExtras ? { ...stored.extras, ...newExtras } : stored.extras,
    sourceFile: parts.sourceFile ?? sourceFile,
    updatedAt: now,
  });
}
