import { sumOf } from "../utils/collections";
import { UserError } from "../utils/UserError";
import { MANIFEST, readGroundnoteFile } from "./groundnoteFile";
import { readCsv } from "./readers/csv";
import { readFormat1File } from "./readers/format1File";
import { readGeojson } from "./readers/geojson";
import { readGeopackage } from "./readers/geopackage";
import { readGpx } from "./readers/gpx";
import { kmlPaths, readKml } from "./readers/kml";
import { readShapefile, shapefilePaths } from "./readers/shapefile";
import { readXlsx, WORKBOOK } from "./readers/xlsx";
import { checkSize } from "./streams";
import { isZip, openZip } from "./zip";

const OPENING_BYTES = 4096;

const beginsWith =
  (pattern) =>
  ({ opening }) =>
    pattern.test(opening);

/** Every format that can be imported. Files are told apart by content, and the first that fits is used. */
const READERS = [
  { fits: ({ entries }) => entries?.has(MANIFEST), read: readGroundnoteFile },
  { fits: ({ entries }) => entries?.has(WORKBOOK), read: readXlsx },
  {
    fits: ({ entries }) => entries && shapefilePaths(entries).length > 0,
    read: readShapefile,
  },
  { fits: isKml, read: readKml },
  { fits: beginsWith(/^SQLite format 3/), read: readGeopackage },
  {
    fits: beginsWith(/^\s*\{[^]*"groundnote"\s*:\s*"(backup|type|raw)"/),
    read: readFormat1File,
  },
  { fits: isJson, read: readGeojson },
  { fits: beginsWith(/^\s*(<[^]*)?<(\w+:)?gpx\b/), read: readGpx },
  // Anything else that is text.
  {
    fits: ({ opening }) =>
      !/^\s*<|^%PDF|[\x01-\x08]/.test(opening.slice(0, 200)) ||
      /^(\xff\xfe|\xfe\xff)/.test(opening),
    read: readCsv,
  },
];

export function isKml({ entries, opening }) {
  return entries
    ? kmlPaths(entries).length > 0
    : /^\s*(<[^]*)?<(\w+:)?kml\b/.test(opening);
}

export function isJson({ opening }) {
  return /^[\xfe\xff\s]*(\[\s*)?\{/.test(opening);
}

/** A file with its `opening` bytes as a text and, if it is a ZIP, its `entries`. */
export async function inspectFile(file) {
  const { name } = file;
  checkSize(file);
  const bytes = await file.read(0, OPENING_BYTES);
  const opening = String.fromCharCode(...bytes).replace(/^\xef\xbb\xbf/, "");
  if (!opening.trim() && file.size <= OPENING_BYTES)
    throw new UserError("emptyFile", { name });
  // UTF-16 without a byte-order mark passes as UTF-8, with a zero after each letter.
  if (/^[^\0]?\0[^\0]\0/.test(opening) && !file.encoding?.startsWith("utf-16"))
    throw new UserError("wrongEncoding", file);
  const entries = isZip(bytes) ? await openZip(file) : null;
  if (entries)
    checkSize({ name, size: sumOf([...entries.values()], ({ size }) => size) });
  return { ...file, opening: opening.replaceAll("\0", ""), entries };
}

/**
 * One of our own files (see groundnoteFile.js), or a table (see readers/table.js). The file may
 * carry the user's `encoding`, `layer`, `delimiter` and `headerRow`, and carries the `sqlite` service.
 */
export async function readFile(file, progress) {
  const opened = await inspectFile(file);
  const reader = READERS.find(({ fits }) => fits(opened));
  if (!reader)
    throw new UserError(
      [...(opened.entries?.keys() ?? [])].some((path) =>
        path.startsWith("photos/"),
      )
        ? "photoExport"
        : "unknownFile",
      { name: file.name },
    );
  const contents = await reader.read(opened, progress);
  // With a choice of sheet or header, the user can still find the rows.
  if (
    contents.rows?.length === 0 &&
    !(contents.layers?.length > 1) &&
    file.headerRow === undefined &&
    !file.delimiter
  )
    throw new UserError("noRows", { name: file.name });
  return contents;
}
