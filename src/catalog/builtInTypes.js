import { keyedBy } from "../utils/collections";

/** Options whose key is their label in lower case. */
const options = (...labels) =>
  labels.map((label) => ({ key: label.toLowerCase(), label }));

// docs/architecture.md lists what a definition may hold.
export const BUILT_IN_TYPES = [
  {
    key: "brightness",
    name: "Brightness",
    icon: "white-balance-sunny",
    colour: "orange",
    shape: "circle",
    builtIn: true,
    summary: ["lux", "method", "lightSource"],
    fields: [
      {
        key: "lux",
        label: "Lux",
        kind: "number",
        required: true,
        min: 0,
        decimals: 2,
        unit: "lux",
        classes: [1, 5, 15, 50, 500],
        aliases: ["lx", "illuminance", "brightness"],
        lightSensorWhen: { field: "method", is: "phone" },
        apartWhen: { field: "method", is: "visual", label: "visual estimates" },
      },
      {
        key: "method",
        label: "Method",
        kind: "choice",
        required: true,
        carryOver: true,
        options: options("Meter", "Phone", "Visual"),
      },
      {
        key: "skyCondition",
        label: "Sky condition",
        kind: "choice",
        required: true,
        carryOver: true,
        aliases: ["sky"],
        options: options("Clear", "Cloudy", "Overcast", "Night"),
      },
      {
        key: "lightSource",
        label: "Light source",
        kind: "text",
        maxLength: 60,
        suggest: true,
      },
    ],
  },
  {
    key: "tree",
    name: "Tree",
    icon: "tree",
    colour: "green",
    shape: "triangle",
    builtIn: true,
    summary: ["species", "condition", "trunkDiameterCm"],
    fields: [
      {
        key: "species",
        label: "Species",
        kind: "text",
        maxLength: 80,
        suggest: true,
        aliases: ["scientific name", "latin name", "botanical name", "taxon"],
      },
      {
        key: "condition",
        label: "Condition",
        kind: "choice",
        required: true,
        aliases: ["health"],
        options: options("Good", "Fair", "Poor", "Dead"),
      },
      {
        key: "trunkDiameterCm",
        label: "Trunk diameter",
        kind: "number",
        min: 1,
        max: 500,
        unit: "cm",
        classes: [15, 30, 45, 60, 90],
        aliases: ["dbh", "diameter"],
        fromGirth: true,
      },
      {
        key: "heightEstM",
        label: "Estimated height",
        kind: "number",
        min: 0.5,
        max: 100,
        unit: "m",
        classes: [5, 10, 15, 20, 30],
        aliases: ["height"],
      },
    ],
  },
  {
    key: "sidewalk",
    name: "Sidewalk facility",
    icon: "bench-back",
    colour: "purple",
    shape: "square",
    builtIn: true,
    summary: ["facilityType", "facilityOther", "condition"],
    fields: [
      {
        key: "facilityType",
        label: "Facility type",
        kind: "choice",
        required: true,
        aliases: ["facility", "type", "amenity", "highway"],
        options: options(
          "Bench",
          "Bin",
          "Lamp",
          "Ramp",
          "Crossing",
          "Sign",
          "Hydrant",
          "Other",
        ),
      },
      {
        key: "facilityOther",
        label: "Other facility",
        kind: "text",
        required: true,
        maxLength: 60,
        when: { field: "facilityType", is: "other" },
      },
      {
        key: "condition",
        label: "Condition",
        kind: "choice",
        required: true,
        options: options("Good", "Damaged", "Missing"),
      },
      {
        key: "accessible",
        label: "Accessible",
        kind: "boolean",
        aliases: ["wheelchair"],
      },
    ],
  },
];

/** The built-in types and the given ones, by key. */
export const typesByKeyWith = (ownTypes) =>
  keyedBy([...BUILT_IN_TYPES, ...ownTypes], "key");
