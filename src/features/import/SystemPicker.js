import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { TextBox } from "../../../components/forms/TextBox";
import { Text } from "../../../components/Text";
import { errorText } from "../../../components/wording/errors";
import { coordinateSystems, WGS84 } from "../../formats/coordinateSystems";
import { headerWords } from "../../utils/text";

const MOST_OFFERED = 6;

/** Chooses a coordinate system by name or EPSG code, or takes a pasted definition. `system` is the opened one, if it is usable. */
export function SystemPicker({ value, system, error, hint, onChange }) {
  const [query, setQuery] = useState("");
  if (system) {
    return (
      <FieldFrame
        label={t`Coordinate system`}
        hint={
          system.accuracyM > 0 &&
          t`Shifted to WGS84 to within about ${system.accuracyM} m`
        }
      >
        <View style={styles.row}>
          <Text style={styles.name}>{system.name}</Text>
          <Button
            label={t`Change`}
            aria-label={t`Change the coordinate system`}

            onPress={() => onChange("")}
          />
        </View>
      </FieldFrame>
    );
  }

  const isDefinition = /^\s*\+|\[/.test(query);
  const words = headerWords(query);
  const offered = coordinateSystems().filter(({ key, name }) => {
    const own = headerWords(`${key} ${name}`);
    return words.length === 0
      ? key === WGS84
      : words.every((word) =>
          own.some((each) =>
            /\d/.test(word) ? each === word : each.startsWith(word),
          ),
        );
  });
  return (
    <FieldFrame
      label={t`Coordinate system`}
      error={value && error && errorText(error)}
      hint={hint}
      below={
        <>
          {isDefinition && (
            <Button
              label={t`Use this definition`}

              onPress={() => onChange(query)}
            />
          )}
          {offered.slice(0, MOST_OFFERED).map(({ key, name }) => (
            <Button
              key={key}

              label={`${name} (${key})`}
              onPress={() => onChange(key)}
            />
          ))}
          {offered.length === 0 && !isDefinition && (
            <Text
              kind="small"
              tone="muted"
            >{t`Groundnote does not know that one. Paste its WKT or PROJ definition.`}</Text>
          )}
        </>
      }
    >
      <TextBox
        label={t`Coordinate system`}
        placeholder={t`Name, EPSG code or definition`}
        autoCapitalize="none"
        value={query}
        onChange={setQuery}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1 },
});
