import { plainNumber } from "../../utils/numbers";
import { withUnixLines } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { createDecoder, decode, joinTexts, viewOf } from "../streams";
import { chosenLayer, distinctHeaders, withSample } from "./table";

// Points and their table, as ESRI's technical description and dBASE III lay them out. The
// libraries for this hold a whole file, take deleted rows for live ones, and need a native TextDecoder.

const POINT_TYPES = [1, 11, 21];
const MULTIPOINT_TYPES = [8, 18, 28];
const POINT_Z = 11;
const DELETED = 0x2a;

export const shapefilePaths = (entries) =>
  [...entries.keys()].filter((path) => /^(?!__MACOSX).*\.shp$/i.test(path));

/** Gives `take(length)`, the next bytes of a stream, once `need(length)` has said that they are at hand. */
function createByteReader(chunks, name) {
  let [held, at] = [new Uint8Array(), 0];
  return {
    has: (length) => held.length - at >= length,
    async need(length) {
      while (held.length - at < length) {
        const { value, done } = await chunks.next();
        if (done) throw new UserError("incompleteFile", { name });
        const joined = new Uint8Array(held.length - at + value.length);
        joined.set(held.subarray(at));
        joined.set(value, held.length - at);
        [held, at] = [joined, 0];
      }
    },
    take: (length) => held.subarray(at, (at += length)),
    /** Reads to the end, which is where the archive's checksum is compared. */
    async finish() {
      while (!(await chunks.next()).done);
    },
  };
}

/** `[x, y, z]`, undefined for no shape, or null for one that is not a point. */
function pointOf(shape) {
  const type = shape.byteLength < 4 ? 0 : shape.getInt32(0, true);
  const numbers = (start, length) =>
    Array.from({ length }, (_, index) =>
      shape.getFloat64(start + 8 * index, true),
    );
  if (POINT_TYPES.includes(type)) return numbers(4, type === POINT_Z ? 3 : 2);
  if (MULTIPOINT_TYPES.includes(type) && shape.getInt32(36, true) === 1)
    return numbers(40, 2);
  return type === 0 ? undefined : null;
}

const KINDS = { N: "real", F: "real", L: "boolean" };

function cellOf(text, type) {
  if (type === "L")
    return /[TY]/i.test(text) ? "true" : /[FN]/i.test(text) ? "false" : "";
  if (type === "D")
    return text
      .replace(/^0+$/, "")
      .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  // Numbers are padded to the column's decimals, and unknown ones are stars.
  return KINDS[type]
    ? text.replace(/^\*+$|\.0*$|(\.\d*[1-9])0+$/, "$1")
    : withUnixLines(text);
}

async function readFields(dbf, textOf) {
  await dbf.need(32);
  const header = viewOf(dbf.take(32));
  const [count, headerLength, rowLength] = [
    header.getUint32(4, true),
    header.getUint16(8, true),
    header.getUint16(10, true),
  ];
  await dbf.need(headerLength - 32);
  const bytes = dbf.take(headerLength - 32);
  const fields = [];
  for (
    let [at, start] = [0, 1];
    at + 32 <= bytes.length && bytes[at] !== 0x0d;
    start += bytes[at + 16], at += 32
  ) {
    const type = String.fromCharCode(bytes[at + 11]);
    const kind =
      KINDS[type] === "real" && bytes[at + 17] === 0
        ? "integer"
        : (KINDS[type] ?? "text");
    const nameBytes = bytes.subarray(at, at + 11);
    fields.push({
      name: textOf(
        nameBytes,
        0,
        nameBytes.includes(0) ? nameBytes.indexOf(0) : 11,
      ),
      type,
      kind,
      start,
      end: start + bytes[at + 16],
    });
  }
  return { count, rowLength, fields };
}

export async function readShapefile(file, progress) {
  const { name, entries } = file;
  const layers = shapefilePaths(entries);
  const layer = chosenLayer(layers, file);
  const part = (ending) =>
    entries.get(
      [...entries.keys()].find(
        (path) =>
          path.toLowerCase() === layer.toLowerCase().replace(/shp$/, ending),
      ),
    );
  if (!part("dbf")) throw new UserError("noDbf", { name });

  const decodeText = createDecoder(file);
  function textOf(bytes, start, end) {
    let last = end;
    while (last > start && bytes[last - 1] <= 0x20) last--;
    return last > start ? decodeText(bytes.subarray(start, last)).trim() : "";
  }
  const { count, fields } = await readFields(
    createByteReader(part("dbf").chunks(progress), name),
    textOf,
  );
  const start = createByteReader(part("shp").chunks(progress), name);
  await start.need(100);
  const hasHeights = viewOf(start.take(100)).getInt32(32, true) === POINT_Z;

  async function* batches(batchProgress) {
    const dbf = createByteReader(part("dbf").chunks(batchProgress), name);
    const shp = createByteReader(
      part("shp").chunks(async () => {}),
      name,
    );
    const { rowLength } = await readFields(dbf, textOf);
    await shp.need(100);
    shp.take(100);
    for (let number = 1; number <= count;) {
      const batch = {
        rows: [],
        rowNumbers: [],
        geometries: [],
        faults: new Map(),
      };
      for (; number <= count && batch.rows.length < 200; number++) {
        if (!dbf.has(rowLength)) await dbf.need(rowLength);
        if (!shp.has(8)) await shp.need(8);
        const bytes = dbf.take(rowLength);
        const length = 2 * viewOf(shp.take(8)).getUint32(4);
        if (!shp.has(length)) await shp.need(length);
        const point = pointOf(viewOf(shp.take(length)));
        // Where each byte is a letter, the row can be cut as text, which is much quicker.
        const text = decodeText(bytes);
        const row = fields.map(({ start, end, type }) =>
          cellOf(
            text.length === rowLength && !text.includes("\0")
              ? text.slice(start, end).trim()
              : textOf(bytes, start, end),
            type,
          ),
        );
        if (hasHeights) row.push(point?.[2] ? plainNumber(point[2]) : "");
        if (bytes[0] === DELETED)
          batch.faults.set(batch.rows.length, "deleted");
        batch.rows.push(row);
        batch.rowNumbers.push(number);
        batch.geometries.push(point);
      }
      await batchProgress(number / count);
      yield batch;
    }
    await dbf.finish();
    await shp.finish();
  }

  const system =
    part("prj")?.size < 1e5
      ? await joinTexts(decode(part("prj").chunks(progress), file))
      : "";
  const columns = hasHeights
    ? [...fields, { name: "geometry_z", kind: "real" }]
    : fields;
  const headers = distinctHeaders(columns.map((field) => field.name));
  return withSample(
    {
      name,
      layers,
      layer,
      system,
      headers,
      kinds: columns.map(({ kind }) => kind),
      rowCount: count,
      batches,
    },
    progress,
  );
}
