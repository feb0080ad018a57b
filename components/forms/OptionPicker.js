import { t } from "@lingui/core/macro";
import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Dialog } from "../Dialog";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { TARGET, usePalette } from "../theme";
import { FieldFrame, useBoxStyle } from "./FieldFrame";
import { useEntry } from "./useEntry";

/** A choice list over `{ key, label }` options. With `blankLabel`, it can be left as "". */
export function OptionPicker({
  label,
  options,
  blankLabel,
  value,
  onChange,
  ...frame
}) {
  const palette = usePalette();
  const { box, text } = useBoxStyle(frame.error);
  const [isOpen, setOpen] = useState(false);
  const items = blankLabel
    ? [{ key: "", label: blankLabel }, ...options]
    : options;
  const isWheel = Platform.OS === "ios";

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      numberOfLines={isWheel ? 2 : 3}
      selectedValue={value}
      onValueChange={(key) => onChange(key)}
      dropdownIconColor={palette.muted}
      style={
        isWheel
          ? undefined
          : [text, styles.inline, { backgroundColor: palette.well }]
      }
    >
      {items.map((item) => (
        // Android's rows would otherwise take the native theme's colours.
        <Picker.Item
          key={item.key}
          value={item.key}
          label={item.label}
          color={palette.text}
          style={{
            backgroundColor: isWheel ? undefined : palette.well,
            color: palette.text,
          }}
        />
      ))}
    </Picker>
  );

  const chosen = items.find((item) => item.key === value)?.label;
  const close = () => setOpen(false);
  return (
    <FieldFrame label={label} {...frame}>
      {isWheel ? (
        // Inline, iOS's picker is a 216 pt wheel, so a row opens it.
        <Tappable
          aria-label={label}
          aria-valuetext={chosen}
          onPress={() => setOpen(true)}
          style={[box, styles.row]}
        >
          <Text style={text}>{chosen}</Text>
          <Icon name="menu-down" tone="muted" />
        </Tappable>
      ) : (
        <View style={[box, styles.holder]}>{picker}</View>
      )}
      {isOpen && (
        <Dialog
          title={label}
          list={picker}
          onDismiss={close}
          buttons={[{ label: t`Done`, look: "primary", onPress: close }]}
        />
      )}
    </FieldFrame>
  );
}

/** An OptionPicker bound to a field of the form around it. */
export function ChosenEntry({ name, ...props }) {
  const { value, setValue, error, touch } = useEntry(name);
  const choose = (key) => {
    setValue(key);
    touch();
  };
  return (
    <OptionPicker {...props} value={value} error={error} onChange={choose} />
  );
}

const styles = StyleSheet.create({
  holder: {
    justifyContent: "center",
    overflow: "hidden",
    paddingHorizontal: Platform.OS === "android" ? 0 : 8,
  },
  inline: { minHeight: TARGET, borderWidth: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 12,
  },
});
