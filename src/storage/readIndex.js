import { FIELD_KINDS } from "../catalog/fieldKinds";
import { areValidSettings } from "../catalog/settings";
import { isValidSurvey } from "../catalog/survey";
import { mapValues } from "../utils/collections";
import { isObject, parseJson } from "../utils/text";
import { isValidContents } from "./volumes";

// The index is the ledger that launch reads: all but the observations themselves.

const CHECKS = {
  session: (survey, id) => isValidSurvey(survey) && survey.id === id,
  contents: isValidContents,
  type: (type, key) =>
    type?.key === key &&
    Array.isArray(type.summary) &&
    Array.isArray(type.fields) &&
    type.fields.every((field) => FIELD_KINDS[field?.kind]),
  settings: areValidSettings,
  phone: areValidSettings,
  damage: isObject,
  trash: Array.isArray,
};

/** `{ stored, contents, trash, broken }`: the state as it is stored, and the names that could not be read. */
export function readIndex(index) {
  const found = {
    session: {},
    contents: {},
    type: {},
    settings: {},
    phone: {},
    damage: {},
    trash: [],
  };
  const broken = [];
  for (const name of index.names()) {
    const [kind, id] = name.split("/");
    const { value } = index.read(name, (text) => {
      const json = parseJson(text);
      return CHECKS[kind]?.(json, id) ? json : undefined;
    });
    if (value === undefined) broken.push(name);
    else if (value && id) found[kind][id] = value;
    else if (value) found[kind] = value;
  }
  const { settings, phone, damage, trash } = found;
  const tallies = mapValues(found.contents, ({ tally }) => tally);
  return {
    stored: {
      surveys: found.session,
      observations: { tallies, open: null },
      types: found.type,
      settings,
      phone,
      damage,
    },
    contents: new Map(Object.entries(found.contents)),
    trash,
    broken,
  };
}
