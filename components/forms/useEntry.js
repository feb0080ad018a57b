import { useField } from "formik";

/** A field of the form around it. A blank one shows its error only once it has been visited. */
export function useEntry(name) {
  const [{ value = "" }, { error, touched }, { setValue, setTouched }] =
    useField(name);
  return {
    value,
    setValue,
    error: touched || value !== "" ? error : undefined,
    touch: () => setTouched(true),
  };
}
