import { t } from "@lingui/core/macro";

import { summaryPart } from "../catalog/summary";
import { inEnglishMarks } from "../language/shownNumbers";
import { mapValues } from "../utils/collections";
import { weakMemo } from "../utils/memo";
import { readNumeral } from "../utils/numbers";
import { fold } from "../utils/text";

const NUMBER = /^-?\d+([.,]\d+)?$/;
const LEAST_PREFIX = 3;
const LEAST_ID_PART = 8;
const MAY_BE_ID = new RegExp(`[\\da-f-]{${LEAST_ID_PART}}`);

/** Makes `holds(text)`. A number matches whole, with either decimal mark, or as the start of a longer code. */
function textTest(word, { isCode } = {}) {
  if (!NUMBER.test(word)) return (text) => fold(text).includes(word);
  const ending =
    isCode && word.length >= LEAST_PREFIX
      ? ""
      : `(${/[.,]/.test(word) ? "0+" : "[.,]0+"})?(?![.,]?\\d)`;
  const pattern = new RegExp(
    `(^|[^\\d.,]|\\D[.,])${word.replace(/[.,]/, "[.,]")}${ending}`,
  );
  const [whole] = word.split(/[.,]/);
  return (text) => text.includes(whole) && pattern.test(text);
}

/** Makes `isFound(value)` for a field, or gives false if none of its values can be. */
function valueTest(field, word, holds) {
  const shows = (value) => holds(summaryPart(field, value));
  if (field.kind === "number" && NUMBER.test(word)) {
    const number = readNumeral(inEnglishMarks(word));
    return (value) => value === number;
  }
  // Then only the unit or the label can hold it.
  if (field.kind === "number" && !/[\d.,-]/.test(word))
    return shows(0) && (() => true);
  if (field.kind === "boolean" && ![true, false].some(shows)) return false;
  // Values repeat across a survey, so each is worded and tested once.
  const answers = new Map();
  return (value) =>
    answers.get(value) ?? answers.set(value, shows(value)).get(value);
}

function wordFinder(type, word) {
  const [holds, holdsCode] = [
    textTest(word),
    textTest(word, { isCode: /^\d+$/.test(word) }),
  ];
  if (holds(type.name)) return () => true;
  const parts = type.fields
    .map((field) => ({
      key: field.key,
      isFound: valueTest(
        field,
        word,
        field.kind === "text" ? holdsCode : holds,
      ),
    }))
    .filter(({ isFound }) => isFound);

  const saysNotFound = holds(t`Not found`);

  return ({ id, attributes, note, observer, cells, notFound }) => {
    if (notFound && saysNotFound) return true;
    for (let index = 0; index < parts.length; index++) {
      const { key, isFound } = parts[index];
      const value = attributes[key] ?? null;
      if (value !== null && isFound(value)) return true;
    }
    return (
      (note && holds(note)) ||
      (observer && holds(observer)) ||
      (cells && holdsCode(cells.join(" "))) ||
      (word.length >= LEAST_ID_PART && id.includes(word))
    );
  };
}

/** Whether all that a query finds was found by an `earlier` one. Numbers and ids do not match letter by letter. */
const narrows = (query, earlier) =>
  query.startsWith(earlier) && !/[\d-]/.test(earlier) && !MAY_BE_ID.test(query);

const lastSearchOf = weakMemo(() => ({}));

/** The observations that hold every word of the query, whatever its case and accents. */
export function searchObservations(observations, typesByKey, typed) {
  const query = fold(typed);
  const last = lastSearchOf(observations);
  const candidates =
    last.typesByKey === typesByKey && narrows(query, last.query)
      ? last.found
      : observations;
  const found = findWords(candidates, typesByKey, query);
  return Object.assign(last, { typesByKey, query, found }).found;
}

function findWords(observations, typesByKey, query) {
  const words = query.match(/[^\s·]+/g) ?? [];
  return words.reduce((left, word, index) => {
    const finders = mapValues(typesByKey, (type) => {
      // "30 cm" asks for a measurement, not for a house number.
      const measures = NUMBER.test(word)
        ? type.fields.filter(
            ({ unit }) => unit && fold(unit) === words[index + 1],
          )
        : [];
      const number = readNumeral(inEnglishMarks(word));
      return measures.length > 0
        ? ({ attributes }) =>
            measures.some(({ key }) => attributes[key] === number)
        : wordFinder(type, word);
    });
    return left.filter((observation) => finders[observation.type](observation));
  }, observations);
}
