import { setIn, useFormik } from "formik";
import { useMemo } from "react";
import { ValidationError } from "yup";

import { problemText } from "../wording/problems";

function check(values, schema) {
  try {
    schema.validateSync(values, {
      strict: true,
      abortEarly: false,
      disableStackTrace: true,
    });
    return { errors: {}, isValid: true };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return {
      errors: error.inner.reduce(
        (errors, { path, message }) =>
          setIn(errors, path, problemText(message)),
        {},
      ),
      isValid: false,
      firstError: problemText(error.errors[0]),
    };
  }
}

/**
 * Formik, with errors worked out in the same render as the values. Its own
 * validation lands a tick later, which would leave Save on for a bad value.
 */
export function useCheckedForm(initialValues, schema) {
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
  });
  return {
    ...formik,
    ...useMemo(() => check(formik.values, schema), [formik.values, schema]),
    // Why the form can't be saved just now, if something is under way.
    ...(formik.status && { firstError: formik.status }),
  };
}
