import { valueText } from "../../catalog/fieldKinds";
import { realNumber } from "../../utils/numbers";
import { parseJson } from "../../utils/text";

const NUMERAL = /^-?(0|[1-9]\d*)(\.\d+)?(e[+-]?\d+)?$/i;

// What can stand unquoted. Another file may have put other text in a kept column.
const LITERALS = {
  integer: NUMERAL,
  real: NUMERAL,
  boolean: /^(true|false)$/,
};

function keptEncoder({ kind }, format) {
  if (kind === "text") return format.text;
  if (kind === "json")
    return (text) =>
      format.quote && parseJson(text) ? text : format.text(text);
  return (text) => {
    if (!LITERALS[kind].test(text)) return format.text(text);
    return kind === "real" && !/[.e]/i.test(text) ? `${text}.0` : text;
  };
}

/** How a format spells a column's values, or null if they stand as they are. */
export function encoderOf(column, format) {
  if (column.isKept) return keptEncoder(column, format);
  if (column.kind === "boolean" || column.whole) return null;
  if (column.kind === "number") return realNumber;
  if (column.kind === "text") return format.text;
  if (column.kind === "choices") return (keys) => format.text(valueText(keys));
  if (column.kind === "choice") {
    const spelled = new Map(
      column.options.map(({ key }) => [key, format.text(key)]),
    );
    return (key) => spelled.get(key) ?? format.text(key);
  }
  return format.quote ? (text) => format.quote + text + format.quote : null;
}
