import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./Button";
import { DeleteDialog } from "./DeleteDialog";
import { Text } from "./Text";

/** A file in a list, which can be removed after a question. */
export function RemovableRow({ name, text, onRemove }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{name}</Text>
        <Text kind="small" tone="muted" numberOfLines={2}>
          {text}
        </Text>
      </View>
      <IconButton
        label={t`Remove ${name}`}
        icon="delete-outline"
        tone="red"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          title={t`Delete ${name}?`}
          onDismiss={() => setAsking(false)}
          onDelete={() => {
            setAsking(false);
            onRemove();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
});
