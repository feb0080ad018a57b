import { weakMemo } from "../../utils/memo";

/**
 * The standard columns of other field apps. A file is an app's if a header fits its `mark`.
 * Their accuracies and altitudes are in metres, and `utc` columns are in UTC without saying so.
 */
const KNOWN_APPS = [
  {
    name: "ODK",
    mark: /^meta-instanceID$|-Latitude$/,
    id: /^(KEY|meta-instanceID|__id)$/,
    columns: {
      accuracy_m: /-Accuracy$/,
      altitude: /-Altitude$/,
      captured_at_utc: /^start$/,
    },
  },
  {
    name: "Kobo",
    mark: /^(_uuid|_geolocation|_submission_time)$/,
    id: /^_uuid$/,
    columns: {
      accuracy_m: /^_.+_precision$/,
      altitude: /^_.+_altitude$/,
      captured_at_utc: /^start$/,
    },
    ignored: /^_(notes|tags|status)$/,
    utc: /^_submission_time$/,
  },
  {
    name: "Epicollect5",
    mark: /^ec5_uuid$|^lat_\d+_/,
    id: /^ec5_uuid$/,
    columns: { accuracy_m: /^accuracy_\d+_/, captured_at_utc: /^created_at$/ },
  },
  {
    name: "Survey123",
    mark: /^CreationDate$/,
    id: /^GlobalID$/i,
    columns: {
      accuracy_m: /^esrignss_h_rms$/i,
      altitude: /^esrignss_altitude$/i,
      captured_at_utc: /^esrignss_fixdatetime$/i,
    },
    // CreationDate is when the form was sent, which may be days after it was filled in.
    utc: /^(CreationDate|EditDate|esrignss_fixdatetime)$/i,
  },
  {
    name: "iNaturalist",
    mark: /^(positional_accuracy|time_observed_at)$/,
    id: /^id$/,
    columns: {
      accuracy_m: /^positional_accuracy$/,
      captured_at_utc: /^time_observed_at$/,
      note: /^description$/,
      tree_species: /^scientific_name$/,
    },
  },
  {
    name: "CoMapeo",
    mark: /^\$comapeo\./,
    id: /^\$comapeo\.docId$/,
    columns: {
      accuracy_m: /^\$comapeo\..*coords\.accuracy$/,
      altitude: /^\$comapeo\..*coords\.altitude$/,
      captured_at_utc: /^\$comapeo\.createdAt$/,
    },
  },
  {
    name: "Qstarz and Columbus loggers",
    mark: /^(RCR|LATITUDE N\/S)$/,
    columns: { altitude: /^HEIGHT(\(m\))?$/ },
    ignored: /^HEIGHT/,
  },
];

export const knownApp = weakMemo(
  ({ headers }) =>
    KNOWN_APPS.find(({ mark }) =>
      headers.some((header) => mark.test(header)),
    ) ?? { columns: {} },
);
