import { t } from "@lingui/core/macro";

import { mapValues, withoutNulls } from "../utils/collections";
import { isObject } from "../utils/text";
import { isIso } from "../utils/time";
import { readEntry } from "./entryRules";

/** Preferences that follow the user to another phone. */
export const PORTABLE_SETTINGS = {
  greenM: 10,
  amberM: 30,
  defaultFormat: "csv",
  withDetails: false,
  theme: "system",
};

/** What belongs to this phone, and changes only if its user agrees. */
export const PHONE_SETTINGS = {
  observer: "",
  showBaseMap: true,
  tileTemplate: "",
  tileCredit: "",
};

export const DEFAULT_SETTINGS = { ...PORTABLE_SETTINGS, ...PHONE_SETTINGS };

/** Those of `values` that are among `defaults`. */
export const settingsIn = (defaults, values) =>
  withoutNulls(mapValues(defaults, (_, key) => values[key]));

export const OBSERVER = { label: t`Observer`, kind: "text", maxLength: 80 };

export const ACCURACY_LIMIT = {
  kind: "number",
  required: true,
  min: 1,
  max: 100,
  decimals: 0,
  unit: "m",
};

export const EXPORT_FORMATS = [
  { key: "csv", label: "CSV" },
  { key: "geojson", label: "GeoJSON" },
  { key: "gpkg", label: "GeoPackage" },
  { key: "kml", label: "KML" },
];

export const THEMES = [
  { key: "system", label: t`System` },
  { key: "light", label: t`Light` },
  { key: "dark", label: t`Dark` },
];

export function areValidSettings(changed) {
  const settings = { ...DEFAULT_SETTINGS, ...changed };
  return (
    isObject(changed) &&
    Object.entries(DEFAULT_SETTINGS).every(
      ([key, usual]) => typeof settings[key] === typeof usual,
    ) &&
    Object.values(changed.stamps ?? {}).every(isIso) &&
    [settings.greenM, settings.amberM].every(
      (limit) => !readEntry(ACCURACY_LIMIT, String(limit)).problem,
    ) &&
    settings.greenM < settings.amberM &&
    EXPORT_FORMATS.some(({ key }) => key === settings.defaultFormat) &&
    THEMES.some(({ key }) => key === settings.theme)
  );
}
