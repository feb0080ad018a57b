import { FormikProvider } from "formik";
import { useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { readEntry } from "../../catalog/entryRules";
import { useChange } from "../../hooks/useChange";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";

function Form({ stored, fields, schema, saveLabel, children }) {
  const change = useChange();
  const form = useCheckedForm(stored, schema);

  function save() {
    const entries = Object.entries(fields).map(([name, field]) => [
      name,
      readEntry(field, form.values[name]).value ?? "",
    ]);
    change(settingsChanged(Object.fromEntries(entries)), form.resetForm);
  }

  return (
    <FormikProvider value={form}>
      {children}
      {form.dirty && (
        <Button
          label={saveLabel}
          look="primary"
          disabled={!form.isValid}
          onPress={save}
        />
      )}
    </FormikProvider>
  );
}

/** Typed settings that are saved together. `fields` is keyed by setting. Save shows once they differ. */
export function SettingsForm(props) {
  const settings = useSelector(selectSettings);
  const stored = Object.fromEntries(
    Object.keys(props.fields).map((name) => [name, String(settings[name])]),
  );
  // Keyed, so that a save or a restore shows what is now stored.
  return <Form key={JSON.stringify(stored)} stored={stored} {...props} />;
}
