import { t } from "@lingui/core/macro";

import {
  columnName,
  labelWithUnit,
  readValue,
  showValue,
  valueText,
} from "../catalog/fieldKinds";
import { placeIdOf, visitResult } from "../catalog/places";
import { groupBy, sortedBy } from "../utils/collections";
import { rounded } from "../utils/numbers";
import { summariseValues } from "./statistics";

const ARROW = " → ";

const RESULT = {
  kind: "choice",
  options: [
    { key: "found", label: t`Found` },
    { key: "new", label: t`New` },
    { key: "not_found", label: t`Not found` },
  ],
};

function changeGrouping(type, field, places) {
  const isNumber = field.kind === "number";
  // An estimate says nothing of how a measurement changed.
  const isApart = ({ attributes }) =>
    field.apartWhen && attributes[field.apartWhen.field] === field.apartWhen.is;
  return {
    key: `change ${columnName(type, field)}`,
    label: t`${type.name}: change in ${field.label}`,
    type,
    isChange: true,
    field: {
      ...(isNumber
        ? { kind: "number", unit: field.unit }
        : {
            kind: "text",
            showAs: (codes) =>
              codes
                .split(ARROW)
                .map((code) =>
                  showValue(field, readValue(field, code).value ?? code),
                )
                .join(ARROW),
          }),
      label: t`Change in ${field.label}`,
    },
    valueOf(visit) {
      const place =
        visit.type === type.key &&
        !visit.isEarlier &&
        places.get(visit.placeId);
      const [before, now] = [
        place?.attributes?.[field.key],
        visit.attributes[field.key],
      ];
      if (
        before === undefined ||
        now === undefined ||
        isApart(place) !== isApart(visit)
      )
        return undefined;
      return isNumber
        ? rounded(now - before, 8)
        : valueText(before) + ARROW + valueText(now);
    },
  };
}

/** A repeat survey's own groupings: the result of the visit, and the change in each measured field. */
export const changeGroupings = (types, places) =>
  places.size === 0
    ? []
    : [
        {
          key: "result",
          label: t`Result of the visit`,
          field: RESULT,
          valueOf: visitResult,
        },
        ...types.flatMap((type) =>
          type.fields
            .filter(({ kind }) => kind !== "text")
            .map((field) => changeGrouping(type, field, places)),
        ),
      ];

/** `{ counts, sections }` for observations, oldest first. A place that was visited twice counts once, by the later visit that found it. */
export function summariseChange(observations, types, places) {
  const latest = [
    ...new Map(
      sortedBy(observations, ({ notFound }) => Number(!notFound)).map(
        (visit) => [placeIdOf(visit), visit],
      ),
    ).values(),
  ];
  const results = groupBy(latest, visitResult);
  return {
    counts: Object.fromEntries(
      RESULT.options.map(({ key }) => [key, results.get(key)?.length ?? 0]),
    ),
    sections: changeGroupings(types, places)
      .filter(({ isChange }) => isChange)
      .flatMap(({ label, field, valueOf }) =>
        summariseValues(
          field,
          latest.map(valueOf).filter((value) => value !== undefined),
          labelWithUnit(types.length > 1 ? { ...field, label } : field),
        ),
      ),
  };
}
