import { UserError } from "../../utils/UserError";
import { streamJsonArray } from "../jsonStream";
import { featureTable } from "./features";

// A member whose number JSON.parse would respell: 1.50, 30.0, or more digits than a double holds.
// Its key's closing quote is told from an opening one by what comes before it.
const RESPELLED = /([^\\:,[{\s]":\s*)(-?\d+\.\d*0|-?\d{16,})(?=\s*[,}])/g;

const keepingDigits = (text) => text.replace(RESPELLED, '$1"\\u0001$2"');

/** Yields a GeoJSON file's features in lists, and tells `onSystem` of the coordinate system that it names. */
export async function* geojsonFeatures(file, progress, onSystem) {
  for await (const { items, rest } of streamJsonArray(
    file,
    "features",
    progress,
    keepingDigits,
  )) {
    if (items) yield items;
    else if (rest?.type === "Feature") yield [rest];
    else if (rest?.coordinates) yield [{ geometry: rest }];
    else if (!Array.isArray(rest?.features))
      throw new UserError("notGeojson", { name: file.name });
    const { name, code } = rest?.crs?.properties ?? {};
    if (name ?? code) onSystem(String(name ?? code));
  }
}

export async function readGeojson(file, progress) {
  let system;
  const table = await featureTable(
    file,
    (runProgress) =>
      geojsonFeatures(file, runProgress, (name) => (system = name)),
    progress,
  );
  return { ...table, system };
}
