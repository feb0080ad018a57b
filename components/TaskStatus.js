import { t } from "@lingui/core/macro";
import { useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Dialog } from "./Dialog";
import { Notice } from "./Notice";
import { useUnfinishedWork } from "./UnfinishedWork";

// Work that ends sooner would only flash its dialog.
const SHOW_AFTER_MS = 200;

export function Progress({ label, done }) {
  return (
    <View style={styles.bar}>
      <ProgressBar aria-label={label} animatedValue={done} style={styles.bar} />
    </View>
  );
}

/** Shows its children only once the work has gone on for a moment. */
export function WhenSlow({ children }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && children;
}

/** A running task's progress, or a finished one's outcome. */
export function TaskStatus({ task: { progress, outcome, cancel } }) {
  const running = useSyncExternalStore(progress.subscribe, progress.get);
  useUnfinishedWork(Boolean(running));
  if (!running) return outcome && <Notice {...outcome} />;
  const { title, done } = running;
  return (
    <WhenSlow>
      <Dialog
        title={title}
        text={t`${Math.floor(done * 100)}% done`}
        buttons={[{ label: t`Cancel`, onPress: cancel }]}
      >
        <Progress label={title} done={done} />
      </Dialog>
    </WhenSlow>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, alignSelf: "stretch" },
});
