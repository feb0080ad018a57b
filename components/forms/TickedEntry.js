import { StyleSheet, View } from "react-native";

import { CHOICES_SEPARATOR } from "../../src/catalog/fieldKinds";
import { Toggle } from "../Choices";
import { FieldFrame } from "./FieldFrame";
import { useEntry } from "./useEntry";

/** A field of several choices. */
export function TickedEntry({ name, options, ...frame }) {
  const { value, setValue, error, touch } = useEntry(name);
  const ticked = value.split(CHOICES_SEPARATOR);

  function toggle(toggled) {
    const keys = options.map(({ key }) => key);
    setValue(
      keys
        .filter((key) => ticked.includes(key) !== (key === toggled))
        .join(CHOICES_SEPARATOR),
    );
    touch();
  }

  return (
    <FieldFrame {...frame} error={error}>
      <View role="group" aria-label={frame.label} style={styles.options}>
        {options.map(({ key, label }) => (
          <Toggle
            key={key}
            snug
            label={label}
            icon={
              ticked.includes(key)
                ? "checkbox-marked"
                : "checkbox-blank-outline"
            }
            value={ticked.includes(key)}
            onChange={() => toggle(key)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
