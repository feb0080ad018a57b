import { useState } from "react";

import { hasSameMeaning } from "../../catalog/typeRevision";
import { useServices } from "../../context/ServicesContext";
import { useFormDraft } from "../../hooks/useFormDraft";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { relabelled } from "./fieldForm";

/**
 * Keeps the type editor's draft. Its fields may have been used since it was left, so those that
 * would change what a value means come back as they are stored. `undone` has their labels.
 */
export function useTypeDraft(editable, form, usage) {
  const { drafts } = useServices();
  const key = DRAFT_KEYS.type(editable);

  function storedInPlaceOf(field) {
    const used = usage.get(field.key);
    const stored =
      used && editable.fields.find((each) => each.key === field.key);
    const usedOptions =
      stored?.options?.filter((each) => used.has(each.key)) ?? [];
    const changesMeaning =
      stored &&
      (!hasSameMeaning(stored, field) ||
        relabelled(usedOptions, field.options).length > 0);
    return changesMeaning ? stored : undefined;
  }

  const [undone] = useState(() =>
    (drafts.get(key)?.values.fields ?? []).flatMap(
      (field) => storedInPlaceOf(field)?.label ?? [],
    ),
  );
  const isRestored = useFormDraft(key, form, {
    fit: ({ fields = editable.fields, ...rest }) => ({
      ...rest,
      fields: fields.map((field) => storedInPlaceOf(field) ?? field),
    }),
  });
  return { isRestored, undone };
}
