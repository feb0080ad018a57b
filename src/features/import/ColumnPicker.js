import { t } from "@lingui/core/macro";

import { OptionPicker } from "../../../components/forms/OptionPicker";
import { samplesOf } from "../../formats/mapping/samples";

const shorten = (text) => (text.length > 30 ? `${text.slice(0, 29)}…` : text);

/** Chooses one of a table's columns by index, or none, and shows some of its values. */
export function ColumnPicker({ table, label, value, remark, onChange }) {
  const samples =
    value === undefined
      ? []
      : [...new Set(samplesOf(table, value))].slice(0, 3).map(shorten);
  return (
    <OptionPicker
      label={label}
      blankLabel={t`No column`}
      options={table.headers.map((header, index) => ({
        key: String(index),
        label: header,
      }))}
      hint={
        samples.length > 0 &&
        [t`Such as: ${samples.join(" · ")}`, remark].filter(Boolean).join("\n")
      }
      value={String(value ?? "")}
      onChange={(key) => onChange(key === "" ? undefined : Number(key))}
    />
  );
}
