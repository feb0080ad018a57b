import { grouped } from "../../src/utils/numbers";
import { UserError } from "../../src/utils/UserError";

const megabytes = (bytes) => `${grouped(Math.round(bytes / 1e6))} MB`;

const OVER_LIMIT = {
  surveyObservations: (limit) =>
    `A survey can hold ${grouped(limit)} observations, and this would be more. Import part of the file, or use several surveys.`,
  surveyCells: (limit) =>
    `A survey can hold ${grouped(limit)} kept cells, and this would be more. Import fewer rows or columns.`,
  surveyGrid: (limit) =>
    `A survey's rows times its kept columns can come to ${grouped(limit)}, and this would be more. Import fewer rows or columns.`,
  surveyHeadings: (limit) =>
    `A survey can keep ${grouped(limit)} columns, and this would be more. Remove some from the file.`,
  surveyBytes: (limit) =>
    `A survey can hold ${megabytes(limit)}, and this would be more. Import fewer rows or columns.`,
  storeObservations: (limit) =>
    `A phone can hold ${grouped(limit)} observations, and this would be more. Share and delete a survey first.`,
  storeBytes: (limit) =>
    `A phone can hold ${megabytes(limit)} of observations, and this would be more. Share and delete a survey first.`,
};

const ERRORS = {
  storageFailed: () =>
    "Storage is full or unavailable. Free some space on the phone and retry.",
  exportFailed: () => "Export failed, storage unavailable",
  changedMeanwhile: () =>
    "Your surveys changed while this was waiting. Go back and choose the files again.",
  overLimit: ({ what, limit }) => OVER_LIMIT[what](limit),
  fileTooLarge: ({ name, limit }) =>
    `${name} is larger than the limit of ${megabytes(limit)}, counted unpacked.`,
  tooManyColumns: ({ name, limit }) =>
    `${name} has more than the limit of ${grouped(limit)} columns.`,
  rowTooLong: ({ name, row }) =>
    `Row ${row} of ${name} is longer than the limit of a million characters.`,
  wrongEncoding: ({ name, encoding = "utf-8" }) =>
    `${name} is not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in.`,
  emptyFile: ({ name }) => `${name} is empty.`,
  noRows: ({ name }) => `${name} has no rows to import.`,
  unknownFile: ({ name }) =>
    `${name} is not a kind of file that Groundnote reads. Save it as CSV, XLSX, GeoJSON, GeoPackage, GPX or KML, or zip a Shapefile with all its parts.`,
  notXml: ({ name }) => `${name} is not valid XML. It may be incomplete.`,
  ownRepeat: ({ name }) =>
    `${name} is a repeat of that survey, so it can't go into it. Import it into the repeat, or as a new survey.`,
  notPicture: () =>
    "The picture could not be read or saved. It may be damaged, or the phone may be full.",
  notMapFile: ({ name }) =>
    `${name} is not a whole PMTiles or MBTiles file of PNG, JPEG, WebP or vector (MVT) tiles.`,
  noOutlines: ({ name }) =>
    `${name} has no lines or areas. Choose a GeoJSON, KML or KMZ file that has some.`,
  outlinesNotInDegrees: ({ name }) =>
    `${name} is not in degrees, and names no coordinate system. Save it as WGS84.`,
  tooManyCorners: ({ name, limit }) =>
    `With ${name}, this survey's outlines would have over ${grouped(limit)} corners. Simplify them, or make them a map file.`,
  notGeopackage: ({ name }) => `${name} is not a GeoPackage, or it is damaged.`,
  noPoints: ({ name }) => `${name} has no layer of points.`,
  noDbf: ({ name }) =>
    `${name} lacks its Shapefile's .dbf part. Zip all the parts together.`,
  newerFile: ({ name }) =>
    `${name} was made by a newer version of Groundnote. Update the app to open it.`,
  incompleteFile: ({ name }) =>
    `${name} is incomplete. Download it, or ask for it, again.`,
  damagedFile: ({ name }) =>
    `${name} is damaged. Download it, or ask for it, again.`,
  malformedType: ({ name, path }) =>
    `${name} holds an observation type that is malformed${path ? `, at ${path}` : ""}.`,
  notJson: ({ name }) => `${name} is not valid JSON. It may be incomplete.`,
  notGeojson: ({ name }) =>
    `${name} is not a GeoJSON FeatureCollection of points.`,
  unmatchedQuote: ({ name, row }) =>
    `${name} has an unmatched quotation mark in row ${row}. Mend it and try again.`,
  unknownSystem: ({ name }) =>
    `The coordinate system "${name}" is not known. Choose it by name, or paste its WKT or PROJ definition.`,
  unknownDatum: ({ name }) =>
    `The datum of "${name}" can't be shifted to WGS84 here, so points could be hundreds of metres out. Save the file from your GIS as WGS84, or paste a definition with its shift (TOWGS84).`,
  unknownType: ({ name, row, key }) =>
    `Row ${row} of ${name} is of a type "${key}" that is not one of this phone's. Ask for the survey's or the type's Groundnote file, and import that first.`,
  meaningFixed: ({ label }) =>
    `${label} holds values, so its kind and unit can't change.`,
};

/** Words any error. One that the app did not foresee is called that, and blamed on nothing. */
export const errorText = (error) =>
  (error instanceof UserError && ERRORS[error.code]?.(error.values)) ||
  `Something unexpected went wrong: ${error?.message ?? error}`;
