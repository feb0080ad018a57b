import { summaryPart } from "../catalog/summary";
import { fold } from "../utils/text";

/** Values repeat across a survey, so each is worded and folded once, not once for each observation. */
function wordFinder(type, word) {
  if (fold(type.name).includes(word)) return () => true;
  const parts = type.fields.map((field) => ({
    field,
    key: field.key,
    answers: new Map([[null, false]]),
  }));
  return ({ attributes, note }) => {
    for (let index = 0; index < parts.length; index++) {
      const { field, key, answers } = parts[index];
      const value = attributes[key] ?? null;
      let isFound = answers.get(value);
      if (isFound === undefined)
        answers.set(
          value,
          (isFound = fold(summaryPart(field, value)).includes(word)),
        );
      if (isFound) return true;
    }
    return note !== undefined && fold(note).includes(word);
  };
}

/** The observations whose type, values or note holds every word of the query, whatever its case and accents. */
export function searchObservations(observations, typesByKey, query) {
  return (fold(query).match(/[^\s·]+/g) ?? []).reduce((left, word) => {
    const finders = {};
    return left.filter((observation) =>
      (finders[observation.type] ??= wordFinder(
        typesByKey[observation.type],
        word,
      ))(observation),
    );
  }, observations);
}
