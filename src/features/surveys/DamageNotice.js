import { StyleSheet, View } from "react-native";

import { Notice } from "../../../components/Notice";
import { TaskStatus } from "../../../components/TaskStatus";
import { useServices } from "../../context/ServicesContext";
import { rawDataFile } from "../../formats/rawData";
import { useChange } from "../../hooks/useChange";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { settingsChanged } from "../../redux/settingsSlice";

export function DamageNotice({ report: { lines, signature } }) {
  const { storage } = useServices();
  const change = useChange();
  const delivery = useFileDelivery();
  return (
    <View style={styles.stack}>
      <Notice
        tone="amber"
        title="Some stored data was damaged"
        text={[
          ...lines,
          "Everything else is here, and the damaged bytes are kept.",
        ].join("\n")}
        buttons={[
          {
            label: "Save raw data",
            onPress: () => delivery.saveToFolder(rawDataFile(storage)),
          },
          {
            label: "Dismiss",
            onPress: () =>
              change(settingsChanged({ dismissedDamage: signature })),
          },
        ]}
      />
      <TaskStatus task={delivery} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, maxWidth: "100%" },
});
