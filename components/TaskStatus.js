import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Dialog } from "./Dialog";
import { Notice } from "./Notice";

/** A running task's progress, or a finished one's outcome. */
export function TaskStatus({ task: { progress, outcome, cancel } }) {
  if (!progress) return outcome && <Notice {...outcome} />;
  const { title, done } = progress;
  return (
    <Dialog
      title={title}
      text={
        done === undefined ? "One moment…" : `${Math.floor(done * 100)}% done`
      }
      buttons={[{ label: "Cancel", onPress: cancel }]}
    >
      <View style={styles.bar}>
        <ProgressBar
          aria-label={title}
          animatedValue={done ?? 0}
          style={styles.bar}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
