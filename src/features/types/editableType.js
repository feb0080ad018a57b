import { PIN_SHAPES } from "../../catalog/pinShapes";
import {
  freeTypeKey,
  plainKey,
  reviseType,
  typeIdOf,
  withUniqueId,
} from "../../catalog/typeRevision";
import { isAlwaysAsked, TYPE_LIMITS } from "../../catalog/typeSchema";
import { claimName } from "../../utils/text";

// An editable is a type as the editor holds it. What is new in it has no key yet,
// and a choice's "other" is a flag, not an option with a text field of its own.

const OTHER = { key: "other", label: "Other" };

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
      const other = field.options.some(
        ({ key, retired }) => key === OTHER.key && !retired,
      );
      return {
        ...field,
        other,
        options: field.options.filter(({ key }) => key !== OTHER.key),
      };
    }),
});

function keyedOptions(options, previousOptions) {
  const taken = keysOf(options, previousOptions, OTHER);
  return options.map((option) => ({
    ...option,
    key: option.key ?? claimName(option.label.toLowerCase(), taken, "_"),
  }));
}

function keyedFields(editableFields, previous) {
  const taken = keysOf(editableFields, previous?.fields);
  return editableFields.flatMap(({ other, ...editable }) => {
    const key =
      editable.key ?? claimName(plainKey(editable.label, "field", 28), taken);
    const field = {
      ...editable,
      key,
      ...(editable.kind === "text" && { maxLength: TYPE_LIMITS.textLength }),
    };
    if (field.kind !== "choice") return field;
    const options = keyedOptions(
      field.options,
      previous?.fields.find((old) => old.key === key)?.options,
    );
    if (!other) return { ...field, options };
    return [
      {
        ...field,
        options: [
          ...options.filter((option) => option.key !== OTHER.key),
          OTHER,
        ],
      },
      {
        key: companionOf(previous, key)?.key ?? claimName(`${key}Other`, taken),
        label: `${field.label} (other)`,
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
  const next = {
    key: previous?.key ?? freeTypeKey(editable.name, types),
    name: editable.name,
    icon: editable.icon,
    colour: editable.colour,
    shape: previous?.shape ?? leastUsedShape(types),
    retired: previous?.retired,
    sharedAs: previous?.sharedAs,
    isShared: previous?.isShared,
    fields: keyedFields(editable.fields, previous),
  };
  const type = previous ? reviseType(previous, next, usage) : next;
  const leading = type.fields.filter(isAlwaysAsked).slice(0, 3);
  return {
    ...type,
    id: previous?.id ?? withUniqueId({ id: typeIdOf(type) }, types).id,
    summary: leading.flatMap(({ key }) =>
      [key, companionOf(type, key)?.key ?? []].flat(),
    ),
  };
}
