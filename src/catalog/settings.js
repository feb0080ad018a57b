export const DEFAULT_SETTINGS = {
  greenM: 10,
  amberM: 30,
  defaultFormat: "csv",
  withDetails: false,
  theme: "system",
  observer: "",
  showBaseMap: true,
  tileTemplate: "",
  tileCredit: "",
  dismissedDamage: "",
};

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
];

export const THEMES = [
  { key: "system", label: "System" },
  { key: "light", label: "Light" },
  { key: "dark", label: "Dark" },
];
