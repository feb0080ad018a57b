import { t } from "@lingui/core/macro";
import { FormikProvider } from "formik";

import { Card } from "../../../components/Card";
import { ObservationInputs } from "../../../components/forms/ObservationInputs";
import { useUnfinishedWork } from "../../../components/UnfinishedWork";
import { labelWithUnit, showValue } from "../../catalog/fieldKinds";
import { formInputs } from "../../catalog/formInputs";
import { photosName } from "../../catalog/observationForm";
import { historyOf, isIdentifying } from "../../catalog/places";
import { labelled } from "../../language/punctuation";
import { monthText } from "../../language/shownTimes";
import { LightReading } from "./LightReading";
import { PhotoEntry } from "./PhotoEntry";
import { Suggestions } from "./Suggestions";

/** An input with what the last visit measured as its hint. */
function withEarlierValue(input, type, place) {
  const { field, hint } = input;
  const { attributes, capturedAt } =
    historyOf(place).findLast((visit) => field.key in visit.attributes) ?? {};
  if (isIdentifying(type, field) || !attributes) return input;
  const value = showValue(field, attributes[field.key]);
  const was = capturedAt
    ? t`was ${value}, ${monthText(capturedAt)}`
    : t`was ${value}`;
  return {
    ...input,
    hint: [
      hint,
      input.label === labelWithUnit(field) || hint
        ? was
        : labelled(field.label, was),
    ]
      .filter(Boolean)
      .join(" · "),
  };
}

export function ObservationForm({
  form,
  type,
  original,
  place,
  entryId,
  hold,
  onInputRef,
}) {
  // The form has a status while a photo is being added.
  useUnfinishedWork(Boolean(form.status));
  const inputs = original?.notFound
    ? []
    : formInputs(type, form.values, original);
  function helperFor({ name, field, offersLight }) {
    // The light here and now says nothing about an observation made elsewhere.
    if (offersLight && !original)
      return <LightReading name={name} decimals={field.decimals} />;
    return (
      field.suggest && (
        <Suggestions name={name} typeKey={type.key} fieldKey={field.key} />
      )
    );
  }

  return (
    <FormikProvider value={form}>
      <Card>
        <ObservationInputs
          inputs={
            place
              ? inputs.map((input) => withEarlierValue(input, type, place))
              : inputs
          }
          helperFor={helperFor}
          onInputRef={onInputRef}
        >
          <PhotoEntry
            key={`${entryId} ${type.key}`}
            form={form}
            name={photosName(type)}
            hold={hold}
          />
        </ObservationInputs>
      </Card>
    </FormikProvider>
  );
}
