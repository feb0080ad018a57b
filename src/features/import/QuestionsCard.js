import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { typeOptions } from "../../../components/wording/observations";

const ORDERS = [
  { key: "day", label: "Day first" },
  { key: "month", label: "Month first" },
  { key: "year", label: "Year first" },
];

const ZONES = [
  { key: "utc", label: "UTC" },
  { key: "phone", label: "This phone's time zone" },
];

/** What a file leaves open. Each question's `answered(key)` gives its change to the mapping. */
export const questionsFor = (
  { order = "", zone = "", meanings = {} },
  { orderExample, zoneExample },
  types,
) =>
  [
    ...Object.entries(meanings).map(([fileKey, value]) => ({
      label: `Type of the "${fileKey}" rows`,
      hint: "More than one of your types goes by this name in files",
      options: typeOptions(
        types.filter(({ key, sharedAs }) => [key, sharedAs].includes(fileKey)),
      ),
      value,
      answered: (key) => ({ meanings: { ...meanings, [fileKey]: key } }),
    })),
    orderExample && {
      label: "Date order",
      hint: `${orderExample} could be more than one date`,
      options: ORDERS,
      value: order,
      answered: (key) => ({ order: key }),
    },
    zoneExample && {
      label: "Time zone",
      hint: `${zoneExample} names no zone`,
      options: ZONES,
      value: zone,
      answered: (key) => ({ zone: key }),
    },
  ].filter(Boolean);

export function QuestionsCard({ questions, onAnswer }) {
  return (
    <Card title="What the file leaves open">
      {questions.map(({ answered, ...question }) => (
        <OptionPicker
          key={question.label}
          {...question}
          blankLabel="Choose…"
          onChange={(key) => onAnswer(answered(key))}
        />
      ))}
    </Card>
  );
}
