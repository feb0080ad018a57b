import { ScrollView, StyleSheet } from "react-native";

import { ButtonRow } from "./Button";
import { IconDisc } from "./IconDisc";
import { Text } from "./Text";

/** Fills a screen that has nothing to show, and says what to do next. */
export function BlankState({ icon, title, text, buttons, children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.blank}
    >
      <IconDisc icon={icon} size={64} />
      <Text kind="title" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {text}
      </Text>
      {buttons && <ButtonRow snug buttons={buttons} style={styles.buttons} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    padding: 24,
    paddingBottom: 80,
  },
  centred: { textAlign: "center", width: "100%", maxWidth: 360, flexShrink: 0 },
  buttons: { marginTop: 8, justifyContent: "center", maxWidth: "100%" },
});
