import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import { englishOf } from "../../language/translations";

const messageIds = new Map();

/** A word that a column's name or an option's code is made from. */
function keyWord(message) {
  messageIds.set(i18n._(message), message.id);
  return i18n._(message);
}

/** A starter's word in English, so that its columns are the same in every language. Any other text stays as it is. */
export const starterWordInEnglish = (text) =>
  messageIds.has(text) ? englishOf(messageIds.get(text)) : text;

const field = (kind, label, rules) => ({
  label: keyWord(label),
  kind,
  ...rules,
});
const choice = (label, labels, rules) =>
  field("choice", label, {
    options: labels.map((text) => ({ label: keyWord(text) })),
    ...rules,
  });
const number = (label, unit, min, max, decimals, rules) =>
  field("number", label, { unit, min, max, decimals, ...rules });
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
    name: keyWord(msg`Kerb ramp`),
    icon: "slope-uphill",
    colour: "teal",
    fields: [
      choice(
        msg`Kerb type`,
        [msg`Flush`, msg`Lowered`, msg`Rolled`, msg`Raised`],
        { ...required, other: true },
      ),
      number(msg`Lip height`, "mm", 0, 500, 0, {
        hint: t`From the gutter to the ramp's lowest edge`,
      }),
      number(msg`Running slope`, "%", 0, 100, 1),
      number(msg`Cross slope`, "%", 0, 100, 1),
      number(msg`Width`, "cm", 10, 2000, 0),
      field("boolean", msg`Tactile paving`),
      choice(
        msg`Defects`,
        [
          msg`Cracked`,
          msg`Too steep`,
          msg`Ponding`,
          msg`Blocked`,
          msg`No landing`,
        ],
        { kind: "choices", hint: t`Tick all that apply` },
      ),
      choice(msg`Severity`, [
        msg`No barrier`,
        msg`Minor`,
        msg`Major`,
        msg`Impassable`,
      ]),
    ],
  },
  {
    name: keyWord(msg`Tree monitoring`),
    icon: "leaf",
    colour: "olive",
    fields: [
      field("text", msg`Tag`, { identifies: true }),
      field("text", msg`Species`, { suggest: true, identifies: true }),
      choice(
        msg`Status`,
        [msg`Alive`, msg`Standing dead`, msg`Stump`, msg`Vacant site`],
        required,
      ),
      number(msg`Diameter`, "cm", 0.1, 1000, 1, {
        fromGirth: true,
        hint: t`Measure at 1.3 m`,
      }),
      number(msg`Height measured at`, "m", 0, 3, 2),
      number(msg`Stems`, undefined, 1, 100, 0),
      choice(
        msg`Damage`,
        [
          msg`Dead branches`,
          msg`Cavity`,
          msg`Bark wound`,
          msg`Fungus`,
          msg`Leaning`,
        ],
        { kind: "choices" },
      ),
    ],
  },
  {
    name: keyWord(msg`Illuminance station`),
    icon: "lightbulb-on",
    colour: "pink",
    fields: [
      field("text", msg`Label`, { identifies: true }),
      number(msg`Lux`, "lux", 0, undefined, 4, {
        ...required,
        hint: t`Keep your shadow off the sensor`,
      }),
      choice(msg`Plane`, [msg`Horizontal`, msg`Vertical`], {
        ...required,
        carryOver: true,
      }),
      number(msg`Sensor height`, "m", 0, 30, 2, { carryOver: true }),
      choice(
        msg`Lit by`,
        [
          msg`Street lamp`,
          msg`Shop`,
          msg({ message: "Sign", context: "illuminated" }),
          msg`Vehicle`,
          msg`Moon`,
        ],
        { kind: "choices" },
      ),
      field("text", msg`Meter`, { carryOver: true, suggest: true }),
    ],
  },
].map((starter) => ({ ...starter, isFromStarter: true }));
