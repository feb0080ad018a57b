const choice = (label, labels, rules) => ({
  label,
  kind: "choice",
  options: labels.map((text) => ({ label: text })),
  ...rules,
});
const number = (label, unit, min, max, decimals, rules) => ({
  label,
  kind: "number",
  unit,
  min,
  max,
  decimals,
  ...rules,
});
const text = (label, rules) => ({ label, kind: "text", ...rules });
const required = { required: true };

export const BLANK_TYPE = {
  name: "",
  icon: "map-marker",
  colour: "blue",
  fields: [],
};

/** Types that users copy and change. */
export const STARTERS = [
  {
    name: "Kerb ramp",
    icon: "slope-uphill",
    colour: "teal",
    fields: [
      choice("Kerb type", ["Flush", "Lowered", "Rolled", "Raised"], {
        ...required,
        other: true,
      }),
      number("Lip height", "mm", 0, 500, 0, {
        hint: "From the gutter to the ramp's lowest edge",
      }),
      number("Running slope", "%", 0, 100, 1),
      number("Cross slope", "%", 0, 100, 1),
      number("Width", "cm", 10, 2000, 0),
      { label: "Tactile paving", kind: "boolean" },
      choice(
        "Defects",
        ["Cracked", "Too steep", "Ponding", "Blocked", "No landing"],
        { kind: "choices", hint: "Tick all that apply" },
      ),
      choice("Severity", ["No barrier", "Minor", "Major", "Impassable"]),
    ],
  },
  {
    name: "Tree monitoring",
    icon: "leaf",
    colour: "olive",
    fields: [
      text("Tag", { identifies: true }),
      text("Species", { suggest: true, identifies: true }),
      choice(
        "Status",
        ["Alive", "Standing dead", "Stump", "Vacant site"],
        required,
      ),
      number("Diameter", "cm", 0.1, 1000, 1, {
        fromGirth: true,
        hint: "Measure at 1.3 m",
      }),
      number("Height measured at", "m", 0, 3, 2),
      number("Stems", undefined, 1, 100, 0),
      choice(
        "Damage",
        ["Dead branches", "Cavity", "Bark wound", "Fungus", "Leaning"],
        { kind: "choices" },
      ),
    ],
  },
  {
    name: "Illuminance station",
    icon: "lightbulb-on",
    colour: "pink",
    fields: [
      text("Label", { identifies: true }),
      number("Lux", "lux", 0, undefined, 4, {
        ...required,
        hint: "Keep your shadow off the sensor",
      }),
      choice("Plane", ["Horizontal", "Vertical"], {
        ...required,
        carryOver: true,
      }),
      number("Sensor height", "m", 0, 30, 2, { carryOver: true }),
      choice("Lit by", ["Street lamp", "Shop", "Sign", "Vehicle", "Moon"], {
        kind: "choices",
      }),
      text("Meter", { carryOver: true, suggest: true }),
    ],
  },
];
