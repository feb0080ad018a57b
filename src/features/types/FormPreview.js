import { FormikProvider } from "formik";
import { useMemo } from "react";

import { Card } from "../../../components/Card";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { ObservationInputs } from "../../../components/forms/ObservationInputs";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Text } from "../../../components/Text";
import { attributeColumns } from "../../catalog/columns";
import { formInputs, observationSchema } from "../../catalog/observationForm";

/** A type's form to try out, and the columns it exports. Nothing entered here is kept. */
export function FormPreview({ type }) {
  const form = useCheckedForm(
    {},
    useMemo(() => observationSchema(type), [type]),
  );
  return (
    <FormikProvider value={form}>
      <Card title="Preview">
        <ObservationInputs inputs={formInputs(type, form.values)} />
        <FieldFrame label="Export columns">
          <Text kind="mono">
            {attributeColumns(type)
              .map(({ name }) => name)
              .join("\n")}
          </Text>
        </FieldFrame>
      </Card>
    </FormikProvider>
  );
}
