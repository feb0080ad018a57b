import { Inflate, strFromU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { UserError } from "../utils/UserError";
import { CHUNK_BYTES, chunksOf, viewOf } from "./streams";

// fflate reads an archive only whole or from start to end. Its directory is
// read here, so that one entry of a large file can be streamed by itself.

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_BYTES = 22;
const MAX_DIRECTORY_BYTES = 16e6;
const STORED = 0;
const DEFLATED = 8;

export const isZip = (bytes) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

async function* entryChunks(
  file,
  { method, crc, packedSize, size, offset },
  progress,
) {
  const damaged = () => new UserError("damagedFile", { name: file.name });
  const header = viewOf(await file.read(offset, 30));
  if (header.byteLength < 30 || ![STORED, DEFLATED].includes(method))
    throw damaged();
  const start =
    offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);

  const pieces = [];
  const inflater =
    method === DEFLATED && new Inflate((bytes) => pieces.push(bytes));
  const checksum = Object.assign(new ZipPassThrough(""), { ondata() {} });
  for await (const bytes of chunksOf(file, progress, {
    start,
    length: packedSize,
    step: inflater ? 4096 : undefined,
  })) {
    try {
      if (inflater) inflater.push(bytes);
      else pieces.push(bytes);
    } catch {
      throw damaged();
    }
    for (const piece of pieces.splice(0)) {
      // A little that is packed may unpack to a lot.
      for (let at = 0; at < piece.length; at += CHUNK_BYTES) {
        const chunk = piece.subarray(at, at + CHUNK_BYTES);
        checksum.push(chunk);
        if (checksum.size > size) throw damaged();
        await progress(checksum.size / size);
        yield chunk;
      }
    }
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== size || checksum.crc !== crc) throw damaged();
}

/** A Map from each entry's path to `{ size, chunks(progress) }`. The size is unpacked, and is held to. */
export async function openZip(file) {
  const incomplete = () => new UserError("incompleteFile", { name: file.name });
  const tailLength = Math.min(file.size, END_BYTES + 0xffff);
  const tail = viewOf(await file.read(file.size - tailLength, tailLength));
  let end = tailLength - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0 || tail.getUint32(end + 12, true) > MAX_DIRECTORY_BYTES)
    throw incomplete();

  const bytes = await file.read(
    tail.getUint32(end + 16, true),
    tail.getUint32(end + 12, true),
  );
  const view = viewOf(bytes);
  const entries = new Map();
  for (let at = 0; at + 46 <= bytes.length;) {
    if (view.getUint32(at, true) !== ENTRY_SIGNATURE) throw incomplete();
    const entry = {
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    const nameEnd = at + 46 + view.getUint16(at + 28, true);
    entries.set(strFromU8(bytes.subarray(at + 46, nameEnd)), {
      size: entry.size,
      chunks: (progress) => entryChunks(file, entry, progress),
    });
    at =
      nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

/** Writes a ZIP. `fill(add)` awaits `add(path, write, options)` for each entry, and `write` is given its own append. */
export async function writeZip(append, fill) {
  const encoder = new TextEncoder();
  let failure;
  const zip = new Zip((error, bytes) => {
    // fflate catches what is thrown here, and calls again with it.
    failure ??= error;
    if (!failure) append(bytes);
  });
  function push(entry, bytes, isLast) {
    entry.push(bytes, isLast);
    if (failure) throw failure;
  }
  await fill(async (path, write, { compress = true } = {}) => {
    const entry = compress
      ? new ZipDeflate(path, { level: 1 })
      : new ZipPassThrough(path);
    zip.add(entry);
    await write((data) =>
      push(entry, typeof data === "string" ? encoder.encode(data) : data),
    );
    push(entry, new Uint8Array(), true);
  });
  zip.end();
}
