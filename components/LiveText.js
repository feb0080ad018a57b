import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text } from "./Text";

/** Text that a screen reader says when it appears or changes. */
export function LiveText({ children, ...props }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text aria-live="polite" accessibilityLiveRegion="polite" {...props}>
      {children}
    </Text>
  );
}
