import { t } from "@lingui/core/macro";

import { labelled } from "../language/punctuation";
import { entryText, readEntry } from "./entryRules";
import { columnName, hasOption, labelWithUnit, showValue } from "./fieldKinds";
import { GIRTH, girthText, readGirth, typedAsName } from "./girth";
import { NOTE } from "./observation";
import { appliesInForm, isMet } from "./observationForm";

const YES_OR_NO = [
  { key: "true", label: t`Yes` },
  { key: "false", label: t`No` },
];

/** `{ label, text }` for each entry in a type's form, valid or not. */
export const enteredRows = (type, values) =>
  [
    ...formInputs(type, values),
    { name: "note", label: NOTE.label, field: NOTE },
  ]
    .filter(({ name }) => values[name])
    .map(({ name, label, field, options }) => {
      const value = options && readEntry(field, values[name]).value;
      return {
        label,
        text: value === undefined ? values[name] : showValue(field, value),
      };
    });

/** What the form shows for these values, ready for `ObservationInputs`. */
export function formInputs(type, values, original) {
  const stored = (field) => original?.attributes[field.key] ?? null;
  // A draft may hold what has been retired since.
  const entered = (field) => values[columnName(type, field)];
  return type.fields
    .filter(
      (field) =>
        appliesInForm(type, field, values) &&
        (!field.retired || stored(field) !== null || entered(field)),
    )
    .map((field) => {
      const name = columnName(type, field);
      const isConverted = Boolean(values[typedAsName(name)]);
      const converted = isConverted
        ? (readGirth(field, values[name]).value ?? null)
        : null;
      return {
        name,
        field,
        label: labelWithUnit(isConverted ? { ...field, label: GIRTH } : field),
        hint:
          converted === null
            ? field.hint
            : labelled(field.label, showValue(field, converted)),
        options:
          field.kind === "boolean"
            ? YES_OR_NO
            : field.options?.filter(
                (option) =>
                  !option.retired ||
                  hasOption(stored(field), option.key) ||
                  isMet({ field: field.key, is: option.key }, type, values),
              ),
        blankLabel:
          field.kind === "boolean" && !field.required
            ? t`Not assessed`
            : undefined,
        typedAs: (field.fromGirth || isConverted) && {
          name: typedAsName(name),
          label: t`Measured as`,
          diameter: original && entryText(converted),
          // `stored` is the observation's own value in that measure.
          options: [
            { key: "", label: t`Diameter`, stored: entryText(stored(field)) },
            {
              key: "converted",
              label: GIRTH,
              stored: girthText(stored(field), field),
            },
          ],
        },
        offersLight:
          Boolean(field.lightSensorWhen) &&
          isMet(field.lightSensorWhen, type, values),
      };
    });
}
