import { t } from "@lingui/core/macro";

import { PIN_SHAPES } from "../../catalog/pinShapes";
import { fieldKey, freeTypeKey } from "../../catalog/typeKeys";
import { hasSameMeaning, reviseType } from "../../catalog/typeRevision";
import {
  hasOptions,
  isAlwaysAsked,
  TYPE_LIMITS,
} from "../../catalog/typeSchema";
import { isEqual } from "../../utils/collections";
import { newId } from "../../utils/ids";
import { claimName } from "../../utils/text";
import { starterWordInEnglish } from "./starters";

// An editable is a type as the editor holds it. What is new in it has no key yet,
// and a choice's "other" is a flag, not an option with a text field of its own.

const OTHER = { key: "other", label: t`Other` };

const companionOf = (type, key) =>
  type?.fields.find((field) => field.when?.field === key);

const keysOf = (...lists) =>
  new Set(lists.flat().flatMap((item) => item?.key?.toLowerCase() ?? []));

export const editableOf = (type) => ({
  ...type,
  fields: type.fields
    .filter((field) => !field.when)
    .map((field) => {
      const companion = companionOf(type, field.key);
      if (!companion) return field;
      const other =
        (field.retired || !companion.retired) &&
        field.options.some(({ key, retired }) => key === OTHER.key && !retired);
      return {
        ...field,
        other,
        options: field.options.filter(
          (option) => !(other && isEqual(option, OTHER)),
        ),
      };
    }),
});

/** A used option keeps its key. Any other's follows its label, as `keyWordOf` gives it. */
function keyedOptions({ kind, options }, keyWordOf, used = new Map()) {
  const taken = new Set([...used.keys()].map((key) => key.toLowerCase()));
  const keyOf = ({ label }) =>
    (kind === "choices"
      ? label.replace(/\s*[;|]\s*/g, ", ").trim()
      : label
    ).toLowerCase();
  return options.map((option) => ({
    ...option,
    key: used.has(option.key)
      ? option.key
      : claimName(keyOf({ label: keyWordOf(option.label) }), taken, "_"),
  }));
}

function keyedFields(editableFields, keyWordOf, previous, usage) {
  const taken = keysOf(editableFields, previous?.fields);
  return editableFields.flatMap(({ other, ...editable }) => {
    // A key stands for one kind and unit for good, in every file that was ever exported with it.
    const old = previous?.fields.find((each) => each.key === editable.key);
    const keepsKey =
      usage?.has(editable.key) || (old && hasSameMeaning(old, editable));
    const key = keepsKey
      ? editable.key
      : claimName(
          fieldKey({ ...editable, label: keyWordOf(editable.label) }),
          taken,
        );
    const field = {
      ...editable,
      key,
      sharedAs: keepsKey ? old.sharedAs : undefined,
      ...(editable.kind === "text" && { maxLength: TYPE_LIMITS.textLength }),
    };
    if (!hasOptions(field)) return field;
    const options = keyedOptions(
      field,
      (label) =>
        (old?.kind === field.kind &&
          old.options.find((option) => option.label === label)?.key) ||
        keyWordOf(label),
      usage?.get(key),
    );
    if (!other) return { ...field, options };
    return [
      {
        ...field,
        options: options.some((option) => option.key === OTHER.key)
          ? options.map((option) =>
              option.key === OTHER.key
                ? { ...option, retired: undefined }
                : option,
            )
          : [...options, OTHER],
      },
      {
        sharedAs: companionOf(previous, key)?.sharedAs,
        key: companionOf(previous, key)?.key ?? claimName(`${key}Other`, taken),
        label: t`${field.label} (other)`,
        kind: "text",
        required: true,
        maxLength: 60,
        carryOver: field.carryOver,
        retired: field.retired,
        when: { field: key, is: OTHER.key },
      },
    ];
  });
}

function leastUsedShape(types) {
  const uses = (shape) => types.filter((type) => type.shape === shape).length;
  return Object.keys(PIN_SHAPES).reduce((best, shape) =>
    uses(shape) < uses(best) ? shape : best,
  );
}

/** The definition that an editable makes. When it revises a type, give that as `previous`, with its `usage`. */
export function typeFromEditable(editable, { types, previous, usage }) {
  const keyWordOf = editable.isFromStarter ? starterWordInEnglish : String;
  const next = {
    key: previous?.key ?? freeTypeKey(keyWordOf(editable.name), types),
    isFromStarter: editable.isFromStarter,
    name: editable.name,
    icon: editable.icon,
    colour: editable.colour,
    needsPhoto: editable.needsPhoto || undefined,
    shape: previous?.shape ?? leastUsedShape(types),
    retired: previous?.retired,
    sharedAs: previous?.sharedAs,
    isShared: previous?.isShared,
    fields: keyedFields(editable.fields, keyWordOf, previous, usage),
  };
  const type = previous ? reviseType(previous, next, usage) : next;
  const leading = type.fields.filter(isAlwaysAsked).slice(0, 3);
  return {
    ...type,
    id: previous?.id ?? newId(),
    summary: leading.flatMap(({ key }) =>
      [key, companionOf(type, key)?.key ?? []].flat(),
    ),
  };
}
