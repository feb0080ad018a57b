import { OBSERVATION_COLUMNS } from "../catalog/columns";
import { readEntry } from "../catalog/entryRules";
import { FIELD_KINDS } from "../catalog/fieldKinds";
import {
  ACCURACY_LIMIT,
  DEFAULT_SETTINGS,
  EXPORT_FORMATS,
  THEMES,
} from "../catalog/settings";
import { checkedType } from "../catalog/typeSchema";
import { isOnEarth } from "../utils/geometry";
import { isId } from "../utils/ids";
import { Refusal } from "../utils/Refusal";
import { isObject } from "../utils/text";
import { isIso } from "../utils/time";
import { parseOwnFile } from "./ownFiles";

const isText = FIELD_KINDS.text.holds;
const HOLDS = {
  ...FIELD_KINDS,
  token: FIELD_KINDS.text,
  time: { holds: isIso },
};

function holdsAll(fields, values) {
  for (let index = 0; index < fields.length; index++) {
    const value = values[fields[index].key] ?? null;
    if (value !== null && !HOLDS[fields[index].kind].holds(value)) return false;
  }
  return true;
}

export const isWholeObservation = (observation, typesByKey) =>
  isId(observation?.id) &&
  typesByKey.has(observation.type) &&
  isOnEarth(observation.lat, observation.lon) &&
  Boolean(observation.createdAt && observation.updatedAt) &&
  holdsAll(OBSERVATION_COLUMNS, observation) &&
  (observation.accuracyM ?? 1) > 0 &&
  Math.abs(observation.tzOffsetMin ?? 0) < 1440 &&
  isObject(observation.attributes) &&
  holdsAll(typesByKey.get(observation.type).fields, observation.attributes) &&
  (!observation.extras ||
    (isObject(observation.extras) &&
      Object.values(observation.extras).every(isText)));

const isWholeSession = (session) =>
  isId(session?.id) &&
  isText(session.name) &&
  isText(session.notes ?? "") &&
  isIso(session.createdAt) &&
  isIso(session.updatedAt);

function areWholeSettings(changed) {
  const settings = { ...DEFAULT_SETTINGS, ...changed };
  return (
    isObject(changed) &&
    Object.entries(DEFAULT_SETTINGS).every(
      ([key, usual]) => typeof settings[key] === typeof usual,
    ) &&
    [settings.greenM, settings.amberM].every(
      (limit) => !readEntry(ACCURACY_LIMIT, String(limit)).problem,
    ) &&
    settings.greenM < settings.amberM &&
    EXPORT_FORMATS.some(({ key }) => key === settings.defaultFormat) &&
    THEMES.some(({ key }) => key === settings.theme)
  );
}

export const damagedBackup = (fileName, part) =>
  new Refusal(
    `${fileName} is damaged: ${part} can't be read. Nothing was restored.`,
  );

/** A backup's contents. Its observations are checked later, one by one, with `isWholeRecord`. */
export function readBackup(text, fileName) {
  const { settings, types, sessions, observations } = parseOwnFile(
    "backup",
    text,
    fileName,
  );
  if (![types, sessions, observations].every(Array.isArray))
    throw damagedBackup(fileName, "its lists");
  if (!areWholeSettings(settings))
    throw damagedBackup(fileName, "its settings");
  if (!sessions.every(isWholeSession))
    throw damagedBackup(fileName, "one of its surveys");
  return {
    fileName,
    settings,
    sessions,
    observations,
    types: types.map((type) => checkedType(type, fileName)),
  };
}
