import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_MS } from "../src/utils/taps";

/** False until a double tap that brought this view up must be over. */
export function useTapReady() {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}

/** For buttons that appear under a finger: the second half of a double tap does not press them. */
export function TapGuard({ style, ...props }) {
  // A flattened view could not catch the touch.
  return (
    <View
      {...props}
      collapsable={false}
      style={[style, !useTapReady() && styles.blocked]}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: "box-only" },
});
