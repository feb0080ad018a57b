import { wordsOf } from "../utils/text";
import { fileStamp } from "../utils/time";

// File systems allow 255 bytes. The rest is room for the stamp, the ending and a "-2".
const SLUG_BYTES = 220;

export function stampedFileName(title, ending, date = new Date()) {
  const letters = [...wordsOf(title.toLowerCase()).join("-")];
  const encoder = new TextEncoder();
  // Measured decomposed, as iOS stores names.
  while (encoder.encode(letters.join("").normalize("NFD")).length > SLUG_BYTES)
    letters.pop();
  const slug = letters.join("").replace(/-$/, "") || "survey";
  return `${slug}_${fileStamp(date)}.${ending}`;
}

/** When one of our files was written, by the stamp in its name, or "". */
export function timeInFileName(name = "") {
  const [, year, month, day, hour, minute] =
    /_(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)/.exec(name) ?? [];
  if (!year) return "";
  return (
    new Date(`${year}-${month}-${day}T${hour}:${minute}:00`).toJSON() ?? ""
  );
}
