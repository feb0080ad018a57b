import { mapValues } from "../utils/collections";
import { isId } from "../utils/ids";
import { weakMemo } from "../utils/memo";
import { isObject } from "../utils/text";
import { isIso } from "../utils/time";
import { FIELD_KINDS } from "./fieldKinds";
import { createdAtOf, OBSERVATION_FIELDS } from "./observation";
import { isTypeKey } from "./typeSchema";

const isText = FIELD_KINDS.text.holds;

const HOLDS = {
  ...mapValues(FIELD_KINDS, ({ holds }) => holds),
  id: isId,
  time: isIso,
  values: isObject,
  // Their ids name files.
  photos: (photos) => HOLDS.times(photos) && Object.keys(photos).every(isId),
  texts: (cells) => Array.isArray(cells) && cells.every(isText),
  times: (times) => isObject(times) && Object.values(times).every(isIso),
};

function checkOf({
  kind,
  positive,
  min = positive ? Number.MIN_VALUE : -Number.MAX_VALUE,
  max = Number.MAX_VALUE,
}) {
  return kind === "number"
    ? (value) => typeof value === "number" && value >= min && value <= max
    : HOLDS[kind];
}

const byKey = (fields, valueOf) =>
  new Map(fields.map((field) => [field.key, valueOf(field)]));

const CHECKS = byKey(OBSERVATION_FIELDS, checkOf);
const REQUIRED = OBSERVATION_FIELDS.filter(({ required }) => required);

// Only the kind: a value stays when its field's rules are tightened.
const attributeChecks = weakMemo((type) =>
  byKey(type.fields, ({ kind }) => HOLDS[kind]),
);

function passes(checks, values) {
  for (const key in values)
    if (checks.get(key)?.(values[key]) === false) return false;
  return true;
}

/** Whether something read from storage or a file is a whole observation or deletion marker. With no `typesByKey`, any type will do. */
export function isValidEntry(entry, typesByKey) {
  if (!isObject(entry)) return false;
  if ("deletedAt" in entry) return isId(entry.id) && isIso(entry.deletedAt);
  for (let at = 0; at < REQUIRED.length; at++)
    if (entry[REQUIRED[at].key] === undefined) return false;
  if (!passes(CHECKS, entry) || !createdAtOf(entry)) return false;
  if (!typesByKey) return isTypeKey(entry.type);
  return (
    Object.hasOwn(typesByKey, entry.type) &&
    passes(attributeChecks(typesByKey[entry.type]), entry.attributes)
  );
}
