import { useState } from "react";

import { Button, IconButton } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { SwitchedEntry } from "../../../components/forms/SwitchedEntry";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { MenuDialog } from "../../../components/MenuDialog";
import { spliced, swapped } from "../../utils/collections";
import { counted } from "../../utils/numbers";

function hintFor(option, used) {
  if (option.retired) return "Retired: kept for the observations that have it";
  return used?.count > 0 && `In ${counted(used.count, "observation")}`;
}

/** A choice field's options. `usedOptions` are those that observations may have, each with its `count` here. */
export function OptionsCard({ options, usedOptions, onChange }) {
  const [menuAt, setMenuAt] = useState(null);
  const usedAs = (option) => usedOptions.find(({ key }) => key === option.key);

  function menuItems(index) {
    const option = options[index];
    const set =
      (...items) =>
      () =>
        onChange(spliced(options, index, ...items));
    const moveTo = (other) => () => onChange(swapped(options, index, other));
    return [
      index > 0 && {
        label: "Move up",
        icon: "arrow-up",
        onPress: moveTo(index - 1),
      },
      index < options.length - 1 && {
        label: "Move down",
        icon: "arrow-down",
        onPress: moveTo(index + 1),
      },
      {
        label: "Insert above",
        icon: "plus",
        onPress: set({ label: "" }, option),
      },
      option.retired && {
        label: "Bring back",
        icon: "restore",
        onPress: set({ ...option, retired: undefined }),
      },
      !option.retired &&
        usedAs(option) && {
          label: "Retire",
          icon: "archive-arrow-down",
          onPress: set({ ...option, retired: true }),
        },
      !usedAs(option) && {
        label: "Remove",
        icon: "close",
        tone: "red",
        onPress: set(),
      },
    ];
  }

  return (
    <Card title="Options">
      {options.map((option, index) => (
        <TypedEntry
          key={index}
          name={`options[${index}].label`}
          label={`Option ${index + 1}`}
          hint={hintFor(option, usedAs(option))}
          beside={
            <IconButton
              label={`Menu for option ${index + 1}`}
              icon="dots-vertical"
              tone="muted"
              onPress={() => setMenuAt(index)}
            />
          }
        />
      ))}
      <Button
        label="Add option"
        icon="plus"
        onPress={() => onChange([...options, { label: "" }])}
      />
      <SwitchedEntry
        name="other"
        label="Offer “Other”"
        hint="Choosing it asks for a few words"
      />
      {menuAt !== null && (
        <MenuDialog
          title={options[menuAt].label || `Option ${menuAt + 1}`}
          items={menuItems(menuAt)}
          onDismiss={() => setMenuAt(null)}
        />
      )}
    </Card>
  );
}

/** Asks before observations that were recorded with one label are made to read another. */
export function RelabelDialog({
  changes,
  isShared,
  onRename,
  onAddNew,
  onDismiss,
}) {
  const lines = changes.map(
    ({ from, to, count }) =>
      `${counted(count, "observation")} recorded as “${from}” would read “${to}”.`,
  );
  return (
    <Dialog
      title="Change what was recorded?"
      text={[
        ...lines,
        isShared && "So would any on phones that share this type.",
        "Rename only if the meaning is the same.",
      ]
        .filter(Boolean)
        .join("\n")}
      onDismiss={onDismiss}
      buttons={[
        { label: "Rename", look: "tintedDanger", onPress: onRename },
        { label: "Add as a new option", look: "primary", onPress: onAddNew },
      ]}
    />
  );
}
