import { useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { Text } from "../../../components/Text";
import { errorText } from "../../../components/wording/errors";
import { counted } from "../../utils/numbers";

const ENCODINGS = {
  "utf-8": "UTF-8",
  "windows-1252": "Western European (Windows-1252, Latin-1)",
  "windows-1250": "Central European (Windows-1250)",
  "iso-8859-2": "Central European (ISO 8859-2)",
  "windows-1251": "Cyrillic (Windows-1251)",
  "windows-1253": "Greek (Windows-1253)",
  "windows-1254": "Turkish (Windows-1254)",
  "windows-1255": "Hebrew (Windows-1255)",
  "windows-1256": "Arabic (Windows-1256)",
  "windows-1257": "Baltic (Windows-1257)",
  "windows-874": "Thai (Windows-874)",
  shift_jis: "Japanese (Shift JIS)",
  gb18030: "Chinese, simplified (GB 18030)",
  big5: "Chinese, traditional (Big5)",
  "euc-kr": "Korean (EUC-KR)",
  macintosh: "Mac Roman",
  "utf-16le": "UTF-16 (Excel's Unicode text)",
  "utf-16be": "UTF-16, big-endian",
};

const DELIMITERS = {
  ",": "Comma",
  ";": "Semicolon",
  "\t": "Tab",
  "|": "Bar",
  " ": "Space",
};

const optionsOf = (labels) =>
  Object.entries(labels).map(([key, label]) => ({ key, label }));

const headerOptions = ({ opening }) => [
  { key: "0", label: "No header" },
  ...opening.flatMap((row, index) =>
    row.some(Boolean)
      ? {
          key: String(index + 1),
          label: `Row ${index + 1}: ${row.filter(Boolean).join(", ").slice(0, 40)}`,
        }
      : [],
  ),
];

/** How the file's bytes become a table. It is folded away unless there is a choice of layer, or it could not be read. */
export function FileCard({ source: { file, table, error }, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const {
    layers,
    layer,
    delimiter,
    headerRow,
    opening,
    hasOwnEncoding,
    rowCount,
    isSampled,
  } = table ?? {};
  const facts = table && [
    `${isSampled && opening ? "About " : ""}${counted(rowCount, "row")}`,
    headerRow > 1 &&
      `${counted(headerRow - 1, "row")} above the header skipped`,
    headerRow === 0 && "no header",
  ];
  const hasChoices = opening || !hasOwnEncoding;
  return (
    <Card title="File">
      {facts && <Text tone="muted">{facts.filter(Boolean).join(" · ")}</Text>}
      {layers?.length > 1 && (
        <OptionPicker
          label="Sheet or layer"
          options={layers.map((name) => ({ key: name, label: name }))}
          value={layer}
          onChange={(key) => onChange({ layer: key, headerRow: undefined })}
        />
      )}
      {(isOpen || error) && !hasOwnEncoding && (
        <OptionPicker
          label="Encoding"
          options={optionsOf(ENCODINGS)}
          value={file.encoding ?? "utf-8"}
          error={error && errorText(error)}
          onChange={(encoding) => {
            setOpen(true);
            onChange({ encoding });
          }}
        />
      )}
      {isOpen && delimiter && (
        <OptionPicker
          label="Separator"
          options={optionsOf(DELIMITERS)}
          value={delimiter}
          onChange={(key) => onChange({ delimiter: key })}
        />
      )}
      {isOpen && opening && (
        <OptionPicker
          label="Header row"
          options={headerOptions(table)}
          value={String(headerRow)}
          onChange={(key) => onChange({ headerRow: Number(key) })}
        />
      )}
      {!isOpen && !error && hasChoices && (
        <Button label="Change how it is read" onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}
