import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { OptionPicker } from "../../../components/forms/OptionPicker";
import { typeOptions } from "../../../components/wording/observations";
import { optionsOf } from "../../catalog/fieldKinds";
import { unitsLike } from "../../formats/units";
import { shownNumber } from "../../language/shownNumbers";
import { selectTypes } from "../../redux/typesSlice";
import { sortedBy } from "../../utils/collections";
import { zoneText } from "../../utils/time";

const UNIT_NAMES = {
  mm: t`Millimetres`,
  cm: t`Centimetres`,
  dm: t`Decimetres`,
  m: t`Metres`,
  in: t`Inches`,
  ft: t`Feet`,
  lux: t`Lux`,
  klx: t`Kilolux`,
  fc: t`Foot-candles`,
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

const QUESTIONS = {
  type: ({ fileKey }, types) => ({
    label: t`Type of the "${fileKey}" rows`,
    hint: t`More than one of your types goes by this name in files`,
    options: typeOptions(
      types.filter(({ key, sharedAs }) => [key, sharedAs].includes(fileKey)),
    ),
  }),
  unit: ({ header, column, stated }) => ({
    label: t`Unit of ${header}`,
    hint: !stated && t`The file does not say`,
    options: unitsLike(column.unit).map((key) => ({
      key,
      label: UNIT_NAMES[key] ?? key,
    })),
  }),
  girth: ({ header }) => ({
    label: t`${header} is a`,
    options: optionsOf({ diameter: t`Diameter`, girth: t`Girth` }),
  }),
  mark: ({ header, example }) => ({
    label: t`${example} in ${header} means`,
    options: optionsOf({
      thousands: example.replace(/[.,]/, ""),
      decimal: shownNumber(Number(example.replace(",", "."))),
    }),
  }),
  stems: ({ header, example }) => ({
    label: t`${example} in ${header} means`,
    options: optionsOf({
      several: t`Two stems, kept as text`,
      decimal: shownNumber(Number(example.replace(",", "."))),
    }),
  }),
  span: ({ header, example }) => ({
    label: t`${example} in ${header} means`,
    options: optionsOf({
      span: t`From and until, kept as text`,
      offset: t`A time and its UTC offset`,
    }),
  }),
  halfDay: ({ header }) => ({
    label: t`AM and PM in ${header} are`,
    options: optionsOf({
      yes: t`Part of the time`,
      no: t`Something else`,
    }),
  }),
  order: ({ example }) => ({
    label: t`Date order`,
    hint: example && t`${example} could be more than one date`,
    options: optionsOf({
      day: t`Day first`,
      month: t`Month first`,
      year: t`Year first`,
      mixed: t`Mixed: keep unclear dates as text`,
    }),
  }),
  zone: ({ example }) => ({
    label: t`Time zone`,
    hint: t`${example} names no zone`,
    options: [
      { key: "phone", label: t`This phone's time zone` },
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
      blankLabel={question.stated ? undefined : t`Choose…`}
      value={question.value}
      onChange={(value) => onAnswer(question.key, value)}
    />
  );
}

export const questionLabel = (question, types) =>
  QUESTIONS[question.code](question, types).label;
