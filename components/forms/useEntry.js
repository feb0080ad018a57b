import { getIn, useFormikContext } from "formik";

/** A field of the form around it. A blank one shows its error only once it has been visited. */
export function useEntry(name) {
  const { values, errors, touched, setFieldValue, setFieldTouched } =
    useFormikContext();
  const value = getIn(values, name) ?? "";
  return {
    value,
    error:
      value !== "" || getIn(touched, name) ? getIn(errors, name) : undefined,
    setValue: (next) => void setFieldValue(name, next),
    touch: () => void setFieldTouched(name),
  };
}
