import { idFromText } from "../utils/ids";
import { claimName, fold, hashOf, squash } from "../utils/text";
import { RESERVED_TYPE_KEYS, TYPE_LIMITS } from "./typeSchema";

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

const plainWords = (text) => fold(text).match(/[a-z0-9]+/g) ?? [];

const markOf = (text) => hashOf(fold(text)).toString(36).slice(-3);

/** Plain letters and digits in camel case, as every GIS format accepts in a column name. */
function plainKey(label, fallback, length) {
  const words = plainWords(label);
  if (!/^[a-z]/.test(words[0] ?? "")) words.unshift(fallback);
  return (words[0] + words.slice(1).map(capitalised).join("")).slice(0, length);
}

const UNIT_SIGNS = {
  µ: "u",
  μ: "u",
  "%": " pct ",
  "°": " deg ",
  "/": " per ",
  '"': " in ",
  "'": " ft ",
  "²": "2",
  "³": "3",
};

/** A unit in plain letters, such that two units don't come out alike: mW is "Mw", and MW is "MegaW". */
function unitSuffix(unit) {
  const spelled = [...unit.replace(/\bM(?=[A-Z]|[a-z]\b)/g, "mega ")]
    .map((sign) => UNIT_SIGNS[sign] ?? sign)
    .join("");
  const words = plainWords(spelled);
  if (/[^\w\s().]/.test(spelled) || words.length === 0)
    words.push(markOf(unit));
  return words.map(capitalised).join("").slice(0, 20);
}

/** A new field's key, which ends in its unit. */
export function fieldKey({ label, unit }) {
  const suffix = unit ? unitSuffix(unit) : "";
  const key = plainKey(label, "field", Math.min(28, 36 - suffix.length));
  return capitalised(key).endsWith(suffix) ? key : key + suffix;
}

export function freeTypeKey(name, types) {
  // Letters of other scripts leave no trace in a key, so a hash keeps different phones' types apart.
  const mark = /^[a-z0-9]+$/.test(squash(name)) ? "" : markOf(name);
  const taken = new Set([
    ...RESERVED_TYPE_KEYS,
    ...types.map(({ key }) => key),
  ]);
  return claimName(
    plainKey(name, "custom", 18 - mark.length).toLowerCase() + mark,
    taken,
  );
}

/** The type under a key and a name that none of `types` has. */
export function withUniqueName(type, types) {
  const names = new Set(types.map(({ name }) => name.toLowerCase()));
  const stem = names.has(type.name.toLowerCase())
    ? [...type.name].slice(0, TYPE_LIMITS.label - 4).join("")
    : type.name;
  const isKeyTaken = types.some(({ key }) => key === type.key);
  return {
    ...type,
    ...(isKeyTaken && {
      key: freeTypeKey(type.key, types),
      sharedAs: type.sharedAs ?? type.key,
    }),
    name: claimName(stem, names, " "),
  };
}

/** A type's id, and those of the identical types that it has been merged with. */
export const idsOf = ({ id, otherIds = [] }) => (id ? [id, ...otherIds] : []);

/** Whether every column of this type says its unit, so that a file with the same columns means the same. */
export const namesItsUnits = ({ fields }) =>
  fields.every(
    ({ key, unit }) => !unit || capitalised(key).endsWith(unitSuffix(unit)),
  );

/** The id for a type of format 1, which its copies on other phones also arrive at. */
export function typeIdOf({ key, sharedAs, name, fields }) {
  const meanings = fields.map((field) => [
    field.key,
    field.kind,
    field.unit,
    field.options?.map((option) => option?.label),
  ]);
  // A type that was kept beside another has had a number added to its name.
  return idFromText(
    JSON.stringify([
      sharedAs ?? key,
      sharedAs ? String(name).replace(/ \d+$/, "") : name,
      meanings,
    ]),
  );
}

/** The type, with another id if one of `types` has its own. */
export const withUniqueId = (type, types) =>
  types.some(({ id }) => id && id === type.id)
    ? withUniqueId({ ...type, id: idFromText(type.id) }, types)
    : type;
