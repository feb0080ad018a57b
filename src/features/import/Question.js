import { useSelector } from "react-redux";

import { OptionPicker } from "../../../components/forms/OptionPicker";
import { typeOptions } from "../../../components/wording/observations";
import { unitsLike } from "../../formats/units";
import { selectTypes } from "../../redux/typesSlice";
import { sortedBy } from "../../utils/collections";
import { plainNumber } from "../../utils/numbers";
import { zoneText } from "../../utils/time";

const UNIT_NAMES = {
  mm: "Millimetres",
  cm: "Centimetres",
  dm: "Decimetres",
  m: "Metres",
  in: "Inches",
  ft: "Feet",
  lux: "Lux",
  klx: "Kilolux",
  fc: "Foot-candles",
};

// In minutes: every whole hour, and the places that keep a part of one.
const OFFSETS = sortedBy(
  [
    ...Array.from({ length: 27 }, (_, index) => 60 * (index - 12)),
    -570,
    -210,
    -150,
    210,
    270,
    330,
    345,
    390,
    525,
    570,
    630,
    765,
    825,
  ],
  Number,
);

const optionsOf = (labels) =>
  Object.entries(labels).map(([key, label]) => ({ key, label }));

const QUESTIONS = {
  type: ({ fileKey }, types) => ({
    label: `Type of the "${fileKey}" rows`,
    hint: "More than one of your types goes by this name in files",
    options: typeOptions(
      types.filter(({ key, sharedAs }) => [key, sharedAs].includes(fileKey)),
    ),
  }),
  unit: ({ header, column, stated }) => ({
    label: `Unit of ${header}`,
    hint: !stated && "The file does not say",
    options: unitsLike(column.unit).map((key) => ({
      key,
      label: UNIT_NAMES[key] ?? key,
    })),
  }),
  girth: ({ header }) => ({
    label: `${header} is a`,
    options: optionsOf({ diameter: "Diameter", girth: "Girth" }),
  }),
  mark: ({ header, example }) => ({
    label: `${example} in ${header} means`,
    options: optionsOf({
      thousands: example.replace(/[.,]/, ""),
      decimal: plainNumber(Number(example.replace(",", "."))),
    }),
  }),
  order: ({ example }) => ({
    label: "Date order",
    hint: `${example} could be more than one date`,
    options: optionsOf({
      day: "Day first",
      month: "Month first",
      year: "Year first",
    }),
  }),
  zone: ({ example }) => ({
    label: "Time zone",
    hint: `${example} names no zone`,
    options: [
      { key: "phone", label: "This phone's time zone" },
      ...OFFSETS.map((offset) => ({
        key: String(offset),
        label: zoneText(offset),
      })),
    ],
  }),
};

/** One of the things that must be known to read a file. */
export function Question({ question, onAnswer }) {
  const types = useSelector(selectTypes);
  return (
    <OptionPicker
      {...QUESTIONS[question.code](question, types)}
      blankLabel={question.stated ? undefined : "Choose…"}
      value={question.value}
      onChange={(value) => onAnswer(question.key, value)}
    />
  );
}

export const questionLabel = (question, types) =>
  QUESTIONS[question.code](question, types).label;
