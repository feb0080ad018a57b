import { squash } from "../utils/text";
import { UserError } from "../utils/UserError";
import { datumNamed } from "./datums";
import GRIDS from "./grids.json";

// grids.json is from the EPSG dataset (© IOGP), as "name | datum | definition".

export const WGS84 = "EPSG:4326";

const LIKE_WGS84 = "+ellps=GRS80 +towgs84=0,0,0";

// [name, code of zone 0, first zone, last zone, hemisphere]
const UTM_SERIES = [
  ["WGS 84 / UTM", 32600, 1, 60, "N"],
  ["WGS 84 / UTM", 32700, 1, 60, "S"],
  ["ETRS89 / UTM", 25800, 28, 37, "N"],
  ["NAD83 / UTM", 26900, 1, 23, "N"],
  ["SIRGAS 2000 / UTM", 31960, 17, 25, "S"],
  ["GDA94 / MGA", 28300, 48, 58, "S"],
  ["GDA2020 / MGA", 7800, 46, 59, "S"],
];

let systems;

/** `{ key, name, accuracyM, definition }` for each system that can be chosen by name or code. */
export const coordinateSystems = () =>
  (systems ??= [
    ...Object.entries(GRIDS).map(([code, line]) => {
      const [name, datum, definition] = line.split(" | ");
      const { accuracyM, shift } = datumNamed(datum);
      return {
        key: `EPSG:${code}`,
        name,
        accuracyM,
        definition: accuracyM ? `${definition} +towgs84=${shift}` : definition,
      };
    }),
    ...UTM_SERIES.flatMap(([name, base, first, last, half]) =>
      Array.from({ length: last - first + 1 }, (_, index) => {
        const [zone, isWgs84] = [first + index, name.startsWith("WGS")];
        return {
          key: `EPSG:${base + zone}`,
          name: `${name} zone ${zone}${half}`,
          accuracyM: isWgs84 ? 0 : 2,
          definition: `+proj=utm +zone=${zone}${half === "S" ? " +south" : ""} ${isWgs84 ? "+datum=WGS84" : LIKE_WGS84}`,
        };
      }),
    ),
  ]);

/** The known system that a code, a URN, or a WKT's own code or name stands for. */
export function knownSystem(text) {
  const code = /CRS:?84$/i.test(text)
    ? "4326"
    : /(?:^|EPSG[:/\d.]*[:/ ]|EPSG",\s*"?)(\d{4,5})"?(?:\s*\]){0,2}\s*$/i.exec(
        text,
      )?.[1];
  const name = squash(/^\s*\w+\["([^"]+)"/.exec(text)?.[1] ?? "");
  return coordinateSystems().find((system) =>
    code
      ? system.key === `EPSG:${code === "4979" ? 4326 : code}`
      : squash(system.name) === name,
  );
}

export const isGrid = ({ definition }) => !definition.includes("longlat");

/** Whether a known system's datum is within 2 m of WGS84. */
export const isOnWgs84 = (system) => /=WGS84|=0,0,0/.test(system?.definition);

const WKT_DATUM = /DATUM\["[^"]+"(\s*,\s*SPHEROID\[(?:[^[\]]|\[[^\]]*\])*\])/;

/** `{ definition, accuracyM }` with the datum's shift written out, or undefined if there is none to be had. */
function withShift(text) {
  if (/towgs84/i.test(text))
    return { definition: text.replace(WKT_DATUM, 'DATUM["Shifted"$1') };
  const [, name = ""] =
    /(?:(?:DATUM|ENSEMBLE)\["|\+datum=)([^"+]+)/.exec(text) ?? [];
  const { accuracyM, shift } = datumNamed(name) ?? {};
  if (shift === "0,0,0") return { definition: text, accuracyM };
  return shift && WKT_DATUM.test(text)
    ? {
        definition: text.replace(
          WKT_DATUM,
          `DATUM["Shifted"$1,TOWGS84[${shift}]`,
        ),
        accuracyM,
      }
    : undefined;
}

/**
 * `{ name, accuracyM, isKnownGrid, utmZone, toDegrees([x, y]) }` for an EPSG code, or a WKT or PROJ definition.
 * WGS84 has no `toDegrees`. Refuses a system that is unknown, or whose datum can't be shifted.
 */
export function openSystem(text) {
  const known = knownSystem(text.trim());
  if (known?.key === WGS84) return known;

  const shifted = known ?? withShift(text.trim());
  const definition = shifted?.definition ?? text.trim();
  const name =
    known?.name ??
    /^\w+\["([^"]+)"/.exec(definition)?.[1].replaceAll("_", " ") ??
    definition.slice(0, 60);
  // Loaded only when a file needs it.
  const projection = require("./projection").projectionOf(definition);
  if (!projection) throw new UserError("unknownSystem", { name });
  if (!shifted || projection.needsGrid)
    throw new UserError("unknownDatum", { name });
  return {
    name,
    accuracyM: shifted.accuracyM,
    isKnownGrid: Boolean(known) && isGrid(known),
    utmZone: Number(/(?:UTM|MGA).zone.(\d+)/i.exec(name)?.[1]) || undefined,
    toDegrees: projection.toDegrees,
  };
}
