import { StyleSheet } from "react-native";

import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** `items` are `{ label, icon, tone, onPress }`. Falsy entries are left out. */
export function MenuDialog({ title, text, items, onDismiss }) {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {items.filter(Boolean).map(({ label, icon, tone, onPress }, index) => (
        <Tappable
          key={index}
          aria-label={label}
          style={styles.item}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        >
          <Icon name={icon} tone={tone ?? "accent"} />
          <Text tone={tone}>{label}</Text>
        </Tappable>
      ))}
      {text && <Text tone="muted">{text}</Text>}
    </Dialog>
  );
}

export const radioIcon = (isChosen) =>
  isChosen ? "radiobox-marked" : "radiobox-blank";

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: 12 },
});
