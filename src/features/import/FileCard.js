import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { Text } from "../../../components/Text";
import { errorText } from "../../../components/wording/errors";
import { optionsOf } from "../../catalog/fieldKinds";
import { grouped } from "../../language/shownNumbers";

const ENCODINGS = {
  "utf-8": "UTF-8",
  "windows-1252": t`Western European (Windows-1252, Latin-1)`,
  "windows-1250": t`Central European (Windows-1250)`,
  "iso-8859-2": t`Central European (ISO 8859-2)`,
  "windows-1251": t`Cyrillic (Windows-1251)`,
  "windows-1253": t`Greek (Windows-1253)`,
  "windows-1254": t`Turkish (Windows-1254)`,
  "windows-1255": t`Hebrew (Windows-1255)`,
  "windows-1256": t`Arabic (Windows-1256)`,
  "windows-1257": t`Baltic (Windows-1257)`,
  "windows-874": t`Thai (Windows-874)`,
  shift_jis: t`Japanese (Shift JIS)`,
  gb18030: t`Chinese, simplified (GB 18030)`,
  big5: t`Chinese, traditional (Big5)`,
  "euc-kr": t`Korean (EUC-KR)`,
  macintosh: t`Western European (Mac Roman)`,
  "utf-16le": t`UTF-16 (Excel's Unicode text)`,
  "utf-16be": t`UTF-16, big-endian`,
};

const DELIMITERS = {
  ",": t`Comma`,
  ";": t`Semicolon`,
  "\t": t`Tab`,
  "|": t`Bar`,
  " ": t`Space`,
};

const headerOptions = ({ opening }) => [
  { key: "0", label: t`No header` },
  ...opening.flatMap((row, index) =>
    row.some(Boolean)
      ? {
          key: String(index + 1),
          label: t`Row ${index + 1}: ${row.filter(Boolean).join(", ").slice(0, 40)}`,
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
    isSampled && opening
      ? t`About ${grouped(rowCount)} rows`
      : plural(rowCount, { one: "# row", other: "# rows" }),
    headerRow > 1 &&
      t`${plural(headerRow - 1, { one: "# row", other: "# rows" })} above the header skipped`,
    headerRow === 0 && t`no header`,
  ];
  const hasChoices = opening || !hasOwnEncoding;
  return (
    <Card title={t`File`}>
      {facts && <Text tone="muted">{facts.filter(Boolean).join(" · ")}</Text>}
      {layers?.length > 1 && (
        <OptionPicker
          label={t`Sheet or layer`}
          options={layers.map((name) => ({ key: name, label: name }))}
          value={layer}
          onChange={(key) => onChange({ layer: key, headerRow: undefined })}
        />
      )}
      {(isOpen || error) && !hasOwnEncoding && (
        <OptionPicker
          label={t`Encoding`}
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
          label={t`Separator`}
          options={optionsOf(DELIMITERS)}
          value={delimiter}
          onChange={(key) => onChange({ delimiter: key })}
        />
      )}
      {isOpen && opening && (
        <OptionPicker
          label={t`Header row`}
          options={headerOptions(table)}
          value={String(headerRow)}
          onChange={(key) => onChange({ headerRow: Number(key) })}
        />
      )}
      {!isOpen && !error && hasChoices && (
        <Button
          label={t`Change how it is read`}
          onPress={() => setOpen(true)}
        />
      )}
    </Card>
  );
}
