import Papa from "papaparse";

export const parse = (text, delimiter, preview) =>
  Papa.parse(text, { delimiter, newline: "\n", preview });

/**
 * Whole lines with their typed quotes made regular: no space before a quoted cell, and
 * quotes around one such as `"Red Sunset" maple`. Neither is found in a regular file.
 */
export function withRegularQuotes(text, delimiter) {
  const ends = `\n${delimiter}`;
  const space = `(?<=[${delimiter}]) +(?="[^" ${ends}][^"\n]*" *[${ends}])`;
  const cell = `(?<![^${ends}])"[^"${ends}]+" *[^" ${ends}][^${ends}]*`;
  return text
    .replace(new RegExp(space, "g"), "")
    .replace(
      new RegExp(cell, "g"),
      (typed) => `"${typed.replaceAll('"', '""')}"`,
    );
}

/** A line cut at delimiters into `[before, quoted, after]`, with all its quotes in the middle part. */
function aroundQuotes(line, delimiter) {
  const start = line.lastIndexOf(delimiter, line.indexOf('"'));
  const end = line.indexOf(delimiter, line.lastIndexOf('"'));
  return {
    before: start < 0 ? [] : line.slice(0, start).split(delimiter),
    quoted: line.slice(start + 1, end < 0 ? undefined : end),
    after: end < 0 ? [] : line.slice(end + 1).split(delimiter),
  };
}

/**
 * The rows of a text, as Papa gives them, and whether it `hasLineBreaks` in cells. One quote anywhere
 * takes Papa off its fast path, so it is first tried on just the quoted part of each line.
 */
function parseLines(text, delimiter) {
  const quoted = [];
  const data = text.split("\n").map((line, index) => {
    if (!line.includes('"')) return line.split(delimiter);
    quoted.push(index);
    return aroundQuotes(line, delimiter);
  });
  const { data: rows, errors } = parse(
    quoted.map((index) => data[index].quoted).join("\n"),
    delimiter,
  );
  if (errors.length > 0 || rows.length !== quoted.length)
    return { ...parse(text, delimiter), hasLineBreaks: true };
  quoted.forEach((index, at) => {
    data[index] = data[index].before.concat(rows[at], data[index].after);
  });
  return { data, errors, hasLineBreaks: false };
}

/** The same for lines that may have typed quotes, with the regular `text` that was parsed. */
export function parseTyped(typed, delimiter) {
  const result = parseLines(typed, delimiter);
  const text =
    result.errors.length > 0 || typed.includes(`${delimiter} "`)
      ? withRegularQuotes(typed, delimiter)
      : typed;
  return { ...(text === typed ? result : parseLines(text, delimiter)), text };
}
