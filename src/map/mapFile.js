import { toBase64 } from "@exodus/bytes/base64.js";
import { decompressSync } from "fflate";
import { Compression, PMTiles, TileType } from "pmtiles";

import { UserError } from "../utils/UserError";
import { areaInView } from "./camera";
import { readVectorTile } from "./vectorTile";

const IMAGE_TYPES = { 0x89: "png", 0xff: "jpeg", 0x52: "webp" };
const isCompressed = (bytes) => bytes[0] === 0x1f || bytes[0] === 0x78;

async function openPmtiles(file) {
  const archive = new PMTiles({
    getKey: () => file.name,
    getBytes: async (offset, length) => ({
      data: (
        await file.read(offset, Math.min(length, file.size - offset))
      ).slice().buffer,
    }),
  });
  const {
    tileType,
    tileCompression,
    tileDataOffset,
    tileDataLength,
    minZoom,
    maxZoom,
    minLat,
    minLon,
    maxLat,
    maxLon,
  } = await archive.getHeader();
  if (tileDataOffset + tileDataLength > file.size)
    throw new UserError("incompleteFile", { name: file.name });
  if (
    ![TileType.Mvt, TileType.Png, TileType.Jpeg, TileType.Webp].includes(
      tileType,
    ) ||
    tileCompression > Compression.Gzip
  )
    throw new Error("Unsupported tiles");
  return {
    facts: {
      isVector: tileType === TileType.Mvt,
      minZoom,
      maxZoom,
      bounds: [minLat, minLon, maxLat, maxLon],
      credit: (await archive.getMetadata()).attribution,
    },
    async bytesOf({ z, x, y }) {
      const tile = await archive.getZxy(z, x, y);
      return tile && new Uint8Array(tile.data);
    },
    close() {},
  };
}

async function describeMbtiles(database) {
  const metadata = Object.fromEntries(
    (await database.all("SELECT name, value FROM metadata")).map(
      ({ name, value }) => [name, value],
    ),
  );
  const one = async (what, where = "") =>
    (
      await database.all(`SELECT ${what} AS value FROM tiles ${where} LIMIT 1`)
    )[0].value;
  const [minZoom, maxZoom, sample] = [
    await one("min(zoom_level)"),
    await one("max(zoom_level)"),
    await one("tile_data"),
  ];
  const isVector = !IMAGE_TYPES[sample[0]];
  if (isVector && !/pbf|mvt/.test(metadata.format))
    throw new Error("Unsupported tiles");

  const [west, south, east, north] = String(metadata.bounds)
    .split(",")
    .map(Number);
  let bounds = [south, west, north, east];
  if (!(south < north && west < east)) {
    const edges = [];
    for (const what of [
      "min(tile_column)",
      "max(tile_column) + 1",
      "min(tile_row)",
      "max(tile_row) + 1",
    ])
      edges.push(await one(what, `WHERE zoom_level = ${Number(maxZoom)}`));
    const [left, right, bottom, top] = edges;
    const scale = 2 ** maxZoom;
    bounds = areaInView(
      {
        x: (left + right) / 2 / scale,
        y: 1 - (top + bottom) / 2 / scale,
        scale,
      },
      { width: right - left, height: top - bottom },
    );
  }
  return { isVector, minZoom, maxZoom, bounds, credit: metadata.attribution };
}

async function openMbtiles(file, sqlite) {
  const database = await sqlite.open(file);
  try {
    // SQLite takes a file that ends inside its last page.
    const [{ page_size: pageBytes }] = await database.all("PRAGMA page_size");
    const facts = await describeMbtiles(database);
    if (file.size % pageBytes > 0)
      throw new UserError("incompleteFile", { name: file.name });
    return {
      facts,

      // MBTiles counts its rows from the south.
      bytesOf: async ({ z, x, y }) =>
        (
          await database.all(
            "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            [z, x, 2 ** z - 1 - y],
          )
        )[0]?.tile_data,
      close: database.close,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Credits are often HTML. */
const plainCredit = (credit) =>
  String(credit ?? "")
    .replace(/<[^>]*>/g, "")
    .replaceAll("&copy;", "©")
    .replaceAll("&amp;", "&")
    .trim()
    .slice(0, 200);

/** Opens PMTiles or MBTiles as `{ facts, readTile({ z, x, y }), close() }`. A tile is `{ uri }`, a vector drawing, or undefined. */
export async function openMapFile(file, sqlite) {
  try {
    const isPmtiles =
      String.fromCharCode(...(await file.read(0, 7))) === "PMTiles";
    const { facts, bytesOf, close } = await (isPmtiles
      ? openPmtiles(file)
      : openMbtiles(file, sqlite));
    async function readTile(tile) {
      const bytes = await bytesOf(tile);
      if (!bytes) return undefined;
      return facts.isVector
        ? readVectorTile(isCompressed(bytes) ? decompressSync(bytes) : bytes)
        : {
            uri: `data:image/${IMAGE_TYPES[bytes[0]]};base64,${toBase64(bytes)}`,
          };
    }
    return {
      facts: { ...facts, credit: plainCredit(facts.credit) || file.name },
      readTile,
      close,
    };
  } catch (cause) {
    throw cause instanceof UserError
      ? cause
      : new UserError("notMapFile", { name: file.name, cause });
  }
}
