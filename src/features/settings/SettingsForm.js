import { useIsFocused } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useEffect, useEffectEvent, useRef } from "react";
import { useSelector } from "react-redux";

import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { useUnfinishedWork } from "../../../components/UnfinishedWork";
import { readEntry } from "../../catalog/entryRules";
import { useChange } from "../../hooks/useChange";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import { mapValues, withoutNulls } from "../../utils/collections";

function Form({ stored, fields, schema, children }) {
  const change = useChange();
  const form = useCheckedForm(stored, schema);
  const { values, isValid } = form;
  const settled = useRef(stored);
  useUnfinishedWork(!isValid);

  const apply = useEffectEvent(() => {
    // On the way to a bad value there may have been good ones, such as 15 before 150. They don't count.
    const entries = isValid ? values : settled.current;
    const changes = withoutNulls(
      mapValues(fields, (field, name) => {
        const value = readEntry(field, entries[name]).value ?? "";
        return String(value) === stored[name] ? null : value;
      }),
    );
    if (Object.keys(changes).length > 0) change(settingsChanged(changes));
  });
  useEffect(() => apply(), [values]);

  function setFieldTouched(name) {
    if (isValid) settled.current = values;
    form.setFieldTouched(name);
  }

  return (
    <FormikProvider value={{ ...form, setFieldTouched }}>
      {children}
    </FormikProvider>
  );
}

/** Typed settings, which apply as soon as they are valid together. `fields` is keyed by setting. */
export function SettingsForm(props) {
  const settings = useSelector(selectSettings);
  const stored = mapValues(props.fields, (_, name) => String(settings[name]));
  // Keyed, so that coming back shows what is stored.
  return <Form key={useIsFocused()} stored={stored} {...props} />;
}
