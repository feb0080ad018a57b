import { FormikProvider } from "formik";

import { Card } from "../../../components/Card";
import { ObservationInputs } from "../../../components/forms/ObservationInputs";
import { formInputs } from "../../catalog/observationForm";
import { LightReading } from "./LightReading";
import { Suggestions } from "./Suggestions";

export function ObservationForm({ form, type, original, onInputRef }) {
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
          inputs={formInputs(type, form.values, original)}
          helperFor={helperFor}
          onInputRef={onInputRef}
        />
      </Card>
    </FormikProvider>
  );
}
