import { StyleSheet, View } from "react-native";

import { useCardStyle } from "./Card";
import { Icon } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** An icon card that leads somewhere. Without `onPress` it only informs. */
export function LinkCard({ icon, colour, title, text, onPress }) {
  const style = [useCardStyle(), styles.row];
  const content = (
    <>
      <IconDisc icon={icon} colour={colour} />
      <View style={styles.words}>
        <Text kind="strong">{title}</Text>
        <Text kind="small" tone="muted">
          {text}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable aria-label={`${title}. ${text}`} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, gap: 2 },
});
