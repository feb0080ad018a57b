import { StyleSheet } from "react-native";

import { Choices } from "../Choices";
import { ChosenEntry } from "./OptionPicker";
import { TypedEntry } from "./TypedEntry";
import { useEntry } from "./useEntry";

function MeasureChoice({ name, label, options }) {
  const { value, setValue } = useEntry(name);
  return (
    <Choices
      label={label}
      options={options}
      value={value}
      onChange={setValue}
      style={styles.measure}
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
            beside={typedAs && <MeasureChoice {...typedAs} />}
          >
            {helperFor?.(input)}
          </TypedEntry>
        );
      })}
      <TypedEntry name="note" label="Note" optional multiline />
    </>
  );
}

const styles = StyleSheet.create({
  measure: { flexGrow: 0, minWidth: 140, maxWidth: "100%" },
});
