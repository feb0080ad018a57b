import { StyleSheet, TextInput } from "react-native";
import { useTheme } from "react-native-paper";

import { useTapGuard } from "../TapGuard";
import { useBoxStyle } from "./FieldFrame";

/** A box to type in, outside a form or within one. */
export function TextBox({ label, error, onChange, style, ...props }) {
  const { colors, dark } = useTheme();
  const tapGuard = useTapGuard();
  const { box, text } = useBoxStyle(error);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      keyboardAppearance={dark ? "dark" : "light"}
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      onChangeText={(entry) => {
        tapGuard.lift();
        onChange(entry);
      }}
      {...props}
      style={[box, text, styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, paddingVertical: 10 },
});
