import { t } from "@lingui/core/macro";
import { memo } from "react";

import { Choices } from "../../../components/Choices";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { typeOptions } from "../../../components/wording/observations";

// More than two rows of buttons would push the form off the screen.
const MOST_BUTTONS = 5;

export const TypeChoice = memo(function TypeChoice({ types, value, onChange }) {
  const Control = types.length > MOST_BUTTONS ? OptionPicker : Choices;
  return (
    <Control
      label={t`Observation type`}
      options={typeOptions(types)}
      value={value}
      onChange={onChange}
    />
  );
});
