import { StyleSheet, View } from "react-native";

import { counted } from "../src/utils/numbers";
import { Notice } from "./Notice";
import { TaskStatus } from "./TaskStatus";

const LINES = {
  settings: () => "Some settings went back to their defaults.",
  phone: () => "Your name and base map were reset in Settings.",
  type: ({ id }) =>
    `The definition of the type "${id}" was lost. Its observations keep their values.`,
  session: ({ survey }) =>
    `A survey's name and notes were lost. Any observations it had are under "${survey.name}".`,
  observations: ({ count, survey }) =>
    `${counted(count, "observation")} in "${survey.name}" could not be read.`,
  pages: ({ count, survey }) =>
    `Up to ${counted(count, "observation")} may be missing from "${survey.name}".`,
};

export function DamageNotice({ damage, rawData, onDismiss }) {
  return (
    <View style={styles.stack}>
      <Notice
        tone="amber"
        title="Some stored data was damaged"
        text={[
          ...damage.flatMap((item) => LINES[item.kind]?.(item) ?? []),
          "Everything else is here, and the damaged bytes are kept.",
        ].join("\n")}
        buttons={[
          { label: "Save raw data", onPress: rawData.save },
          { label: "Dismiss", onPress: onDismiss },
        ]}
      />
      <TaskStatus task={rawData} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, maxWidth: "100%" },
});
