import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BlankState } from "../../../components/BlankState";
import { TaskStatus } from "../../../components/TaskStatus";
import { usePalette } from "../../../components/theme";
import { useServices } from "../../context/ServicesContext";
import { rawDataFile } from "../../formats/rawData";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { NewerFormat } from "../../storage/ledger";

const NEWER = {
  icon: "update",
  title: "Your data is from a newer version",
  text: "Update Groundnote to open it. Nothing has been changed or removed.",
};

const UNREADABLE = {
  icon: "database-alert",
  title: "Your data could not be read",
  text: "Nothing has been changed or removed. Retry, or restart the phone. If that fails, save the raw data to a file before you reinstall the app.",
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
  const { storage } = useServices();
  const delivery = useFileDelivery();
  return (
    <ErrorView
      {...(error instanceof NewerFormat ? NEWER : UNREADABLE)}
      buttons={[
        {
          label: "Save raw data",
          onPress: () => delivery.saveToFolder(rawDataFile(storage)),
        },
        { label: "Retry", icon: "refresh", look: "primary", onPress: onRetry },
      ]}
    >
      <TaskStatus task={delivery} />
    </ErrorView>
  );
}

export function CrashScreen({ onBack, onRetry }) {
  return (
    <ErrorView
      icon="alert-circle"
      title="Something went wrong"
      text="This screen could not be shown. Your saved observations are safe."
      buttons={[
        onBack && { label: "Go back", onPress: onBack },
        { label: "Try again", look: "primary", onPress: onRetry },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
