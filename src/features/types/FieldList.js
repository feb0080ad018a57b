import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/Button";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { FIELD_KINDS, labelWithUnit } from "../../catalog/fieldKinds";
import { swapped } from "../../utils/collections";

const traitsOf = ({ kind, retired, required, carryOver }) =>
  [
    FIELD_KINDS[kind].name,
    ...(retired
      ? [t`retired`]
      : [required && t`required`, carryOver && t`carries over`]),
  ]
    .filter(Boolean)
    .join(" · ");

export function FieldList({ fields, onOpen, onReorder }) {
  const palette = usePalette();
  const swap = (a, b) => ({
    disabled: !fields[b],
    onPress: () => onReorder(swapped(fields, a, b)),
  });
  return fields.map((field, index) => (
    <View
      key={index}
      style={[
        styles.row,
        { backgroundColor: palette.ground, borderColor: palette.hairline },
      ]}
    >
      <Tappable
        aria-label={t`Edit ${field.label}`}
        onPress={() => onOpen(index)}
        style={styles.main}
      >
        <Text kind="strong" tone={field.retired ? "muted" : "accent"}>
          {labelWithUnit(field)}
        </Text>
        <Text kind="small" tone="muted">
          {traitsOf(field)}
        </Text>
      </Tappable>
      <IconButton
        label={t`Move ${field.label} up`}
        icon="arrow-up"
        {...swap(index, index - 1)}
      />
      <IconButton
        label={t`Move ${field.label} down`}
        icon="arrow-down"
        {...swap(index, index + 1)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  main: {
    flex: 1,
    justifyContent: "center",
    paddingVertical: 8,
    paddingLeft: 12,
  },
});
