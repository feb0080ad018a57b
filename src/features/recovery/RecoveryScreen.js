import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BlankState } from "../../../components/BlankState";
import { Progress, TaskStatus } from "../../../components/TaskStatus";
import { usePalette } from "../../../components/theme";
import { useRawData } from "../../hooks/useRawData";

const NEWER = {
  icon: "update",
  title: t`Your data is from a newer version`,
  text: t`Update Groundnote to open it. Nothing has been changed or removed.`,
};

const NO_ROOM = {
  icon: "harddisk-remove",
  title: t`Your data needs more space`,
  text: t`This version stores surveys in a new way, and needs room to copy them once. Nothing has been changed or removed. Free some space on the phone and retry.`,
};

const UNREADABLE = {
  icon: "database-alert",
  title: t`Your data could not be read`,
  text: t`Nothing has been changed or removed. Retry, or restart the phone. If that fails, save the raw data to a file before you reinstall the app.`,
};

function ErrorView(props) {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: palette.ground }]}>
      <BlankState {...props} />
    </SafeAreaView>
  );
}

/** Stands in for the whole app when the store can't be opened. It never writes to storage. */
export function RecoveryScreen({ error, onRetry }) {
  const rawData = useRawData();
  return (
    <ErrorView
      {...({ newerStore: NEWER, storageFailed: NO_ROOM }[error.code] ??
        UNREADABLE)}
      buttons={[
        {
          label: t`Save raw data`,
          onPress: rawData.save,
        },
        { label: t`Retry`, icon: "refresh", look: "primary", onPress: onRetry },
      ]}
    >
      <TaskStatus task={rawData} />
    </ErrorView>
  );
}

export function UpdatingScreen({ done }) {
  return (
    <ErrorView
      icon="update"
      title={t`Updating your data`}
      text={t`This happens once. It is safe to leave the app.`}
    >
      <Progress label={t`Updating your data`} done={done} />
    </ErrorView>
  );
}

export function CrashScreen({ onBack, onRetry }) {
  return (
    <ErrorView
      icon="alert-circle"
      title={t`Something went wrong`}
      text={t`This screen could not be shown. Your saved observations are safe.`}
      buttons={[
        onBack && { label: t`Go back`, onPress: onBack },
        { label: t`Try again`, look: "primary", onPress: onRetry },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
