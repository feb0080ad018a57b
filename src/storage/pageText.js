import { isValidEntry } from "../catalog/observationCheck";
import { keyedBy } from "../utils/collections";
import { parseJson } from "../utils/text";
import { PAGE_SIZE } from "./pages";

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

/** The entries that are still whole in either copy of a broken page. A damaged id can make one seem two. */
export const salvagePage = (texts, typesByKey) =>
  Object.values(
    keyedBy(
      texts
        .flatMap((text) => text.split(/,?\n/))
        .map(parseJson)
        .filter((entry) => isValidEntry(entry, typesByKey)),
      "id",
    ),
  ).slice(0, PAGE_SIZE);
