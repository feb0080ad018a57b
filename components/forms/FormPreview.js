import { t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useMemo } from "react";

import { formInputs } from "../../src/catalog/formInputs";
import { observationSchema } from "../../src/catalog/observationForm";
import { attributeColumns } from "../../src/formats/columns";
import { Card } from "../Card";
import { Text } from "../Text";
import { FieldFrame } from "./FieldFrame";
import { ObservationInputs } from "./ObservationInputs";
import { useCheckedForm } from "./useCheckedForm";

/** A type's form to try out, and the columns it exports. Nothing entered here is kept. */
export function FormPreview({ type }) {
  const form = useCheckedForm(
    {},
    useMemo(() => observationSchema(type), [type]),
  );
  return (
    <FormikProvider value={form}>
      <Card title={t`Preview`}>
        <ObservationInputs inputs={formInputs(type, form.values)} />
        <FieldFrame label={t`Export columns`}>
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
