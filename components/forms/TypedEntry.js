import { Platform, StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";

import { useTapGuard } from "../TapGuard";
import { FieldFrame, useBoxStyle } from "./FieldFrame";
import { useEntry } from "./useEntry";

// iOS's decimal pad has no minus sign.
const NUMBER_KEYS =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** A text or number field. `beside` sits on its right, and `children` under it. */
export function TypedEntry({
  name,
  label,
  optional,
  hint,
  numeric,
  multiline,
  beside,
  children,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const { value, setValue, error, touch } = useEntry(name);
  const tapGuard = useTapGuard();
  const { box, text } = useBoxStyle(error);
  return (
    <FieldFrame
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      below={children}
    >
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={(entry) => {
            tapGuard.lift();
            setValue(entry);
          }}
          onBlur={touch}
          keyboardType={numeric ? NUMBER_KEYS : "default"}
          keyboardAppearance={dark ? "dark" : "light"}
          autoCorrect={Boolean(multiline)}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          {...inputProps}
          style={[box, text, styles.input, multiline && styles.tall]}
        />
        {beside}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  input: { flex: 1, minWidth: 80, paddingHorizontal: 12, paddingVertical: 10 },
  tall: { minHeight: 88, textAlignVertical: "top" },
});
