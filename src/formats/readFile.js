import { UserError } from "../utils/UserError";
import { readCsv } from "./csvTable";
import { readFormat1File } from "./format1File";
import { readGeojson } from "./geojsonTable";
import { MANIFEST, readGroundnoteFile } from "./groundnoteFile";
import { checkSize } from "./streams";
import { isZip, openZip } from "./zip";

const OPENING_BYTES = 4096;

/** Every format that can be imported. Files are told apart by content, and the first that fits is used. */
const READERS = [
  { fits: ({ entries }) => entries?.has(MANIFEST), read: readGroundnoteFile },
  {
    fits: ({ opening }) =>
      /^\s*\{[^]*"groundnote"\s*:\s*"(backup|type|raw)"/.test(opening),
    read: readFormat1File,
  },
  { fits: ({ opening }) => /^\s*(\[\s*)?\{/.test(opening), read: readGeojson },
  {
    fits: ({ opening, entries }) => !entries && !/^\s*</.test(opening),
    read: readCsv,
  },
];

/**
 * One of our own files (see groundnoteFile.js), or a table: `{ kind: "table", name, headers,
 * kinds, batches(progress) }`. A batch is `{ rows, rowNumbers, geometries }`, and the table
 * holds the first rows in that form too, as a sample. Cells are trimmed texts, or undefined where a row has none.
 */
export async function readFile(file, progress) {
  const { name } = file;
  checkSize(file);
  const bytes = await file.read(0, OPENING_BYTES);
  const opening = String.fromCharCode(...bytes).replace(/^\xef\xbb\xbf/, "");
  if (!opening.trim() && file.size <= OPENING_BYTES)
    throw new UserError("emptyFile", { name });
  // UTF-16 without a byte-order mark passes as UTF-8, with a zero after each letter.
  if (/^[^\0]?\0[^\0]\0/.test(opening))
    throw new UserError("wrongEncoding", { name });
  const opened = {
    ...file,
    opening,
    entries: isZip(bytes) ? await openZip(file) : null,
  };
  const reader = READERS.find(({ fits }) => fits(opened));
  if (!reader) throw new UserError("unknownFile", { name });
  const contents = await reader.read(opened, progress);
  if (contents.rows?.length === 0) throw new UserError("noRows", { name });
  return contents;
}
