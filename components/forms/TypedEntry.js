import { Platform, StyleSheet, View } from "react-native";

import { FieldFrame } from "./FieldFrame";
import { TextBox } from "./TextBox";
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
  const { value, setValue, error, touch } = useEntry(name);

  return (
    <FieldFrame
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      below={children}
    >
      <View style={styles.row}>
        <TextBox
          label={label}
          error={error}
          value={value}
          onChange={setValue}
          onBlur={touch}
          keyboardType={numeric ? NUMBER_KEYS : "default"}
          autoCorrect={Boolean(multiline)}
          multiline={multiline}
          {...inputProps}
          style={[styles.input, multiline && styles.tall]}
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
  input: { flex: 1, minWidth: 80 },
  tall: { minHeight: 64, textAlignVertical: "top" },
});
