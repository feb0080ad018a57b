import { isValidEntry } from "../catalog/observationCheck";
import { parseJson } from "../utils/text";

// A stored page is a JSON array with one entry on each line, so damage costs only the lines that it hits.

// Quotes inside strings are escaped, so the pattern is found only between entries.
export const pageText = (entries) =>
  `[\n${JSON.stringify(entries).slice(1, -1).replaceAll('},{"id":"', '},\n{"id":"')}\n]`;

/** The entries, or undefined unless all are whole. */
export function parsePage(text, typesByKey) {
  const entries = parseJson(text);
  return Array.isArray(entries) &&
    entries.every((entry) => isValidEntry(entry, typesByKey))
    ? entries
    : undefined;
}

/** The entries that are still whole in a broken page. */
export const salvagePage = (text, typesByKey) =>
  text
    .split(/,?\n/)
    .map(parseJson)
    .filter((entry) => isValidEntry(entry, typesByKey));
