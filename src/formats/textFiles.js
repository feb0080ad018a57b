import { Refusal } from "../utils/Refusal";

export const MAX_FILE_MB = 500;

export const notUtf8 = (name) =>
  new Refusal(
    `${name} is not UTF-8 text. Save it again as UTF-8 (in Excel: Save As, "CSV UTF-8") and choose that copy.`,
  );

/** The text of a picked file, which is `{ name, size, bytes() }`. */
export async function readText(file, maxMb = MAX_FILE_MB) {
  if (file.size > maxMb * 1e6) {
    throw new Refusal(`${file.name} is larger than the limit of ${maxMb} MB.`);
  }
  const bytes = await file.bytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    if (error.name !== "TypeError") throw error;
    throw notUtf8(file.name);
  }
}

const ROWS_PER_PIECE = 500;

/** A file of one text for each item, as `[text, progress]` pieces. */
export function* joinedPieces(items, textOf, { head, between, tail }) {
  yield [head, 0];
  for (let start = 0; start < items.length; start += ROWS_PER_PIECE) {
    const rows = items.slice(start, start + ROWS_PER_PIECE).map(textOf);
    yield [
      (start > 0 ? between : "") + rows.join(between),
      start / items.length,
    ];
  }
  yield [tail, 1];
}

/** Writes `[text, progress]` pieces to a new file, whole or not at all. */
export function* writePieces(files, name, pieces) {
  const writer = files.create(name);
  try {
    for (const [text, progress] of pieces) {
      writer.append(text);
      yield progress;
    }
    return writer.finish();
  } catch (error) {
    writer.discard();
    throw error;
  }
}
