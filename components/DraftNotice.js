import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { Notice } from "./Notice";

/** Leads to a half-filled form. */
export function DraftNotice({ label, onPress }) {
  return (
    <Button icon="pencil" label={label} onPress={onPress} style={styles.band} />
  );
}

export const RestoredNotice = () => (
  <Notice text={t`What you had entered is back. It is not saved yet.`} />
);

const styles = StyleSheet.create({
  band: { borderRadius: 0 },
});
