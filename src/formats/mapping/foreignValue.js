import { readValue } from "../../catalog/fieldKinds";
import { inEveryLanguage } from "../../language/translations";
import { fold } from "../../utils/text";

// "Bueno" and "buena", or "mort" and "morte", are one word.
const stemOf = (word) => fold(word).replace(/[aeo]$/, "");

/** Reads a cell of someone else's file, where an option may be named in any of the app's languages. */
export function readForeignValue(field, text) {
  const read = readValue(field, text);
  if (!read.problem || field.kind !== "choice") return read;
  const fitting = field.options.filter(({ key, label }) =>
    [...inEveryLanguage(label), ...(field.optionAliases?.[key] ?? [])].some(
      (word) => stemOf(word) === stemOf(text),
    ),
  );
  return fitting.length === 1 ? { value: fitting[0].key } : read;
}
