import { t } from "@lingui/core/macro";

import { grouped } from "../../src/language/shownNumbers";
import { UserError } from "../../src/utils/UserError";

const megabytes = (bytes) => t`${grouped(Math.round(bytes / 1e6))} MB`;

const OVER_LIMIT = {
  surveyObservations: (limit) =>
    t`A survey can hold ${grouped(limit)} observations, and this would be more. Import part of the file, or use several surveys.`,
  surveyCells: (limit) =>
    t`A survey can hold ${grouped(limit)} kept cells, and this would be more. Import fewer rows or columns.`,
  surveyGrid: (limit) =>
    t`A survey's rows times its kept columns can come to ${grouped(limit)}, and this would be more. Import fewer rows or columns.`,
  surveyHeadings: (limit) =>
    t`A survey can keep ${grouped(limit)} columns, and this would be more. Remove some from the file.`,
  surveyBytes: (limit) =>
    t`A survey can hold ${megabytes(limit)}, and this would be more. Import fewer rows or columns.`,
  storeObservations: (limit) =>
    t`A phone can hold ${grouped(limit)} observations, and this would be more. Share and delete a survey first.`,
  storeBytes: (limit) =>
    t`A phone can hold ${megabytes(limit)} of observations, and this would be more. Share and delete a survey first.`,
};

const ERRORS = {
  storageFailed: () =>
    t`Storage is full or unavailable. Free some space on the phone and retry.`,
  exportFailed: () => t`Export failed, storage unavailable`,
  changedMeanwhile: () =>
    t`Your surveys changed while this was waiting. Go back and choose the files again.`,
  overLimit: ({ what, limit }) => OVER_LIMIT[what](limit),
  fileTooLarge: ({ name, limit }) =>
    t`${name} is larger than the limit of ${megabytes(limit)}, counted unpacked.`,
  tooManyColumns: ({ name, limit }) =>
    t`${name} has more than the limit of ${grouped(limit)} columns.`,
  rowTooLong: ({ name, row }) =>
    t`Row ${row} of ${name} is longer than the limit of a million characters.`,
  wrongEncoding: ({ name, encoding = "utf-8" }) =>
    t`${name} is not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in.`,
  emptyFile: ({ name }) => t`${name} is empty.`,
  noRows: ({ name }) => t`${name} has no rows to import.`,
  unknownFile: ({ name }) =>
    t`${name} is not a kind of file that Groundnote reads. Save it as CSV, XLSX, GeoJSON, GeoPackage, GPX or KML, or zip a Shapefile with all its parts.`,
  notXml: ({ name }) => t`${name} is not valid XML. It may be incomplete.`,
  ownRepeat: ({ name }) =>
    t`${name} is a repeat of that survey, so it can't go into it. Import it into the repeat, or as a new survey.`,
  photoExport: ({ name }) =>
    t`${name} is an export for a GIS. To bring photos to another phone, use Share survey.`,
  notPicture: () =>
    t`The picture could not be read or saved. It may be damaged, or the phone may be full.`,
  notMapFile: ({ name }) =>
    t`${name} is not a whole PMTiles or MBTiles file of PNG, JPEG, WebP or vector (MVT) tiles.`,
  noOutlines: ({ name }) =>
    t`${name} has no lines or areas. Choose a GeoJSON, KML or KMZ file that has some.`,
  outlinesNotInDegrees: ({ name }) =>
    t`${name} is not in degrees, and names no coordinate system. Save it as WGS84.`,
  tooManyCorners: ({ name, limit }) =>
    t`With ${name}, this survey's outlines would have over ${grouped(limit)} corners. Simplify them, or make them a map file.`,
  notGeopackage: ({ name }) =>
    t`${name} is not a GeoPackage, or it is damaged.`,
  noPoints: ({ name }) => t`${name} has no layer of points.`,
  noDbf: ({ name }) =>
    t`${name} lacks its Shapefile's .dbf part. Zip all the parts together.`,
  newerFile: ({ name }) =>
    t`${name} was made by a newer version of Groundnote. Update the app to open it.`,
  incompleteFile: ({ name }) =>
    t`${name} is incomplete. Download it, or ask for it, again.`,
  damagedFile: ({ name }) =>
    t`${name} is damaged. Download it, or ask for it, again.`,
  malformedType: ({ name, path }) =>
    path
      ? t`${name} holds an observation type that is malformed, at ${path}.`
      : t`${name} holds an observation type that is malformed.`,
  notJson: ({ name }) => t`${name} is not valid JSON. It may be incomplete.`,
  notGeojson: ({ name }) =>
    t`${name} is not a GeoJSON FeatureCollection of points.`,
  unmatchedQuote: ({ name, row }) =>
    t`${name} has an unmatched quotation mark in row ${row}. Mend it and try again.`,
  otherHeader: ({ name, row }) =>
    t`${name} has a second header, with other columns, in row ${row}. Save each table as a file of its own.`,
  otherOrder: ({ name, row, text }) =>
    t`${text} in row ${row} of ${name} does not fit the date order. Choose the order again.`,
  unknownSystem: ({ name }) =>
    t`The coordinate system "${name}" is not known. Choose it by name, or paste its WKT or PROJ definition.`,
  unknownDatum: ({ name }) =>
    t`The datum of "${name}" can't be shifted to WGS84 here, so points could be hundreds of metres out. Save the file from your GIS as WGS84, or paste a definition with its shift (TOWGS84).`,
  unknownType: ({ name, row, key }) =>
    t`Row ${row} of ${name} is of a type "${key}" that is not one of this phone's. Ask for the survey's or the type's Groundnote file, and import that first.`,
  meaningFixed: ({ label }) =>
    t`${label} holds values, so its kind and unit can't change.`,
};

/** Words any error. One that the app did not foresee is called that, and blamed on nothing. */
export const errorText = (error) =>
  (error instanceof UserError && ERRORS[error.code]?.(error.values)) ||
  t`Something unexpected went wrong: ${error?.message ?? error}`;
