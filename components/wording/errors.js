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
    `${name} is larger than the limit of ${megabytes(limit)}.`,
  tooManyColumns: ({ name, limit }) =>
    `${name} has more than the limit of ${grouped(limit)} columns.`,
  rowTooLong: ({ name, row }) =>
    `Row ${row} of ${name} is longer than the limit of a million characters.`,
  wrongEncoding: ({ name }) =>
    `${name} is not UTF-8 text. Save it again as UTF-8 (in Excel: Save As, "CSV UTF-8") and choose that copy.`,
  emptyFile: ({ name }) => `${name} is empty.`,
  noRows: ({ name }) => `${name} has no rows to import.`,
  unknownFile: ({ name }) =>
    `${name} is not a Groundnote, CSV or GeoJSON file.`,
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
  otherCrs: ({ name, crs }) =>
    `${name} is projected or on another datum (${crs}). Save it again from your GIS as WGS84 (EPSG:4326).`,
  projected: ({ name, x, y }) =>
    `${name} holds projected coordinates, such as ${Math.round(x)}, ${Math.round(y)}, not degrees. Save it again from your GIS as WGS84 (EPSG:4326).`,
  unknownType: ({ name, row, key }) =>
    `Row ${row} of ${name} is of a type "${key}" that is not one of this phone's. Ask for the survey's or the type's Groundnote file, and import that first.`,
  meaningFixed: ({ label }) =>
    `${label} holds values, so its kind and unit can't change.`,
};

/** Words any error. One that the app did not foresee is called that, and blamed on nothing. */
export const errorText = (error) =>
  (error instanceof UserError && ERRORS[error.code]?.(error.values)) ||
  `Something unexpected went wrong: ${error?.message ?? error}`;
