import { Pressable, StyleSheet } from "react-native";

import { useGuardedPress } from "./TapGuard";
import { TARGET } from "./theme";

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export function Tappable({
  role = "button",
  style,
  onPress,
  repeats,
  ...props
}) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={useGuardedPress(onPress, repeats)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
