import { useFormikContext } from "formik";

import { Choices } from "../Choices";
import { ChosenEntry } from "./OptionPicker";
import { TypedEntry } from "./TypedEntry";
import { useEntry } from "./useEntry";

function MeasureChoice({ name, label, options, entryName }) {
  const { values, initialValues, setFieldValue } = useFormikContext();
  const { value, setValue } = useEntry(name);
  function choose(key) {
    // A stored diameter must not be read again as a girth.
    if (key !== value && values[entryName] === initialValues[entryName])
      setFieldValue(entryName, "");
    setValue(key);
  }
  return (
    <Choices
      label={label}
      options={options}
      value={value}
      onChange={choose}
      snug
    />
  );
}

/**
 * Any type's form, from the catalog's `formInputs`. `helperFor(input)` gives what
 * goes under a typed field, and `onInputRef(name, node)` hands out its text box.
 */
export function ObservationInputs({ inputs, helperFor, onInputRef }) {
  return (
    <>
      {inputs.map((input) => {
        const { name, label, field, options, blankLabel, hint, typedAs } =
          input;
        const shared = { name, label, hint, optional: !field.required };
        if (options)
          return (
            <ChosenEntry
              key={name}
              {...shared}
              options={options}
              blankLabel={blankLabel ?? "Choose…"}
            />
          );
        return (
          <TypedEntry
            key={name}
            {...shared}
            ref={(node) => void onInputRef?.(name, node)}
            numeric={field.kind === "number"}
            beside={typedAs && <MeasureChoice {...typedAs} entryName={name} />}
          >
            {helperFor?.(input)}
          </TypedEntry>
        );
      })}
      <TypedEntry name="note" label="Note" optional multiline />
    </>
  );
}
