import { t } from "@lingui/core/macro";

import { Choices } from "../Choices";
import { ChosenEntry } from "./OptionPicker";
import { TickedEntry } from "./TickedEntry";
import { TypedEntry } from "./TypedEntry";
import { useEntry } from "./useEntry";

function MeasureChoice({ name, label, options, diameter, entryName }) {
  const entry = useEntry(entryName);
  const { value, setValue } = useEntry(name);
  const storedAs = (measure) =>
    options.find(({ key }) => key === measure).stored;
  function choose(key) {
    // A stored value is converted. What has just been typed is what the tape read.
    if (entry.value === storedAs(value)) entry.setValue(storedAs(key));
    else if (diameter && !key) entry.setValue(diameter);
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
export function ObservationInputs({ inputs, helperFor, onInputRef, children }) {
  return (
    <>
      {inputs.map((input) => {
        const { name, label, field, options, blankLabel, hint, typedAs } =
          input;
        const shared = { name, label, hint, optional: !field.required };
        if (field.kind === "choices")
          return <TickedEntry key={name} {...shared} options={options} />;
        if (options)
          return (
            <ChosenEntry
              key={name}
              {...shared}
              options={options}
              blankLabel={blankLabel ?? t`Choose…`}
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
      {children}
      <TypedEntry name="note" label={t`Note`} optional multiline />
    </>
  );
}
