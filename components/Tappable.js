import { Pressable, StyleSheet } from "react-native";

import { TARGET } from "./theme";

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ role = "button", style, onPress, ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
