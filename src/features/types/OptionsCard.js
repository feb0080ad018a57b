import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { Button, IconButton } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { SwitchedEntry } from "../../../components/forms/SwitchedEntry";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { MenuDialog } from "../../../components/MenuDialog";
import { spliced, swapped } from "../../utils/collections";

function hintFor(option, used) {
  if (option.retired) return t`Retired: kept for the observations that have it`;
  return (
    used?.count > 0 &&
    t`In ${plural(used.count, { one: "# observation", other: "# observations" })}`
  );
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
        label: t`Move up`,
        icon: "arrow-up",
        onPress: moveTo(index - 1),
      },
      index < options.length - 1 && {
        label: t`Move down`,
        icon: "arrow-down",
        onPress: moveTo(index + 1),
      },
      {
        label: t`Insert above`,
        icon: "plus",
        onPress: set({ label: "" }, option),
      },
      option.retired && {
        label: t`Bring back`,
        icon: "restore",
        onPress: set({ ...option, retired: undefined }),
      },
      !option.retired &&
        usedAs(option) && {
          label: t`Retire`,
          icon: "archive-arrow-down",
          onPress: set({ ...option, retired: true }),
        },
      !usedAs(option) && {
        label: t`Remove`,
        icon: "close",
        tone: "red",
        onPress: set(),
      },
    ];
  }

  return (
    <Card title={t`Options`}>
      {options.map((option, index) => (
        <TypedEntry
          key={index}
          name={`options[${index}].label`}
          label={t`Option ${index + 1}`}
          hint={hintFor(option, usedAs(option))}
          beside={
            <IconButton
              label={t`Menu for option ${index + 1}`}
              icon="dots-vertical"
              tone="muted"
              onPress={() => setMenuAt(index)}
            />
          }
        />
      ))}
      <Button
        label={t`Add option`}
        icon="plus"
        onPress={() => onChange([...options, { label: "" }])}
      />
      <SwitchedEntry
        name="other"
        label={t`Offer “Other”`}
        hint={t`Choosing it asks for a few words`}
      />
      {menuAt !== null && (
        <MenuDialog
          title={options[menuAt].label || t`Option ${menuAt + 1}`}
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
      t`${plural(count, { one: "# observation", other: "# observations" })} recorded as “${from}” would read “${to}”.`,
  );
  return (
    <Dialog
      title={t`Change what was recorded?`}
      text={[
        ...lines,
        isShared && t`So would any on phones that share this type.`,
        t`Rename only if the meaning is the same.`,
      ]
        .filter(Boolean)
        .join("\n")}
      onDismiss={onDismiss}
      buttons={[
        { label: t`Rename`, look: "tintedDanger", onPress: onRename },
        { label: t`Add as a new option`, look: "primary", onPress: onAddNew },
      ]}
    />
  );
}
