import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Notice } from "./Notice";
import { TaskStatus } from "./TaskStatus";

const LINES = {
  settings: () => t`Some settings went back to their defaults.`,
  phone: () => t`Your name and base map were reset in Settings.`,
  type: ({ id }) =>
    t`The definition of the type "${id}" was lost. Its observations keep their values.`,
  session: ({ survey }) =>
    t`A survey's name and notes were lost. Any observations it had are under "${survey.name}".`,
  observations: ({ count, survey }) =>
    t`${plural(count, { one: "# observation", other: "# observations" })} in "${survey.name}" could not be read.`,
  pages: ({ count, survey }) =>
    t`Up to ${plural(count, { one: "# observation", other: "# observations" })} may be missing from "${survey.name}".`,
};

export function DamageNotice({ damage, rawData, onDismiss }) {
  return (
    <View style={styles.stack}>
      <Notice
        tone="amber"
        title={t`Some stored data was damaged`}
        text={[
          ...damage.flatMap((item) => LINES[item.kind]?.(item) ?? []),
          t`Everything else is here, and any damaged bytes are kept. Restoring a backup, in Settings, can bring back what is missing.`,
        ].join("\n")}
        buttons={[
          { label: t`Save raw data`, onPress: rawData.save },
          { label: t`Dismiss`, onPress: onDismiss },
        ]}
      />
      <TaskStatus task={rawData} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, maxWidth: "100%" },
});
