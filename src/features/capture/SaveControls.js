import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { Text } from "../../../components/Text";
import { errorText } from "../../../components/wording/errors";
import { PlaceQuestion } from "./PlaceQuestion";

const UNSAVED = {
  cancelled: t`This one is not saved yet.`,
  noFix: t`Not saved: no fresh fix came in 30 seconds.`,
  notHeld: t`The position was not held: no fresh fix came.`,
  interrupted: t`Not saved: the wait for a fix was interrupted.`,
};

/**
 * The footer of Capture and Re-capture, for each stage of saving. `children` stand beside
 * the button. `pending` names what is being saved, if that is no longer in the form.
 */
export function SaveControls({
  saving,
  label = t`Save`,
  formError,
  status,
  pending,
  onSave,
  children,
}) {
  const { flow, stage, unsaved, error, held, isBlocked } = saving;
  if (stage === "waiting") {
    return (
      <View style={styles.row}>
        {/* Not where Save was, since on a transect that spot is tapped without looking. */}
        <Button label={t`Cancel`} onPress={flow.cancel} />
        <View style={styles.words}>
          <LiveText
            kind="strong"
            tone="amber"
          >{t`Waiting for a fresh fix`}</LiveText>
          <Text kind="small" tone="amber">{t`Stay where you are`}</Text>
          {pending && (
            <Text kind="small" tone="muted">{t`To save: ${pending}`}</Text>
          )}
        </View>
      </View>
    );
  }

  const reason = isBlocked && !held ? t`Saving needs your location` : formError;
  const warning =
    (error &&
      [
        pending ? t`Not saved yet: ${pending}.` : t`Not saved.`,
        errorText(error),
        t`Your entries are kept, and the position is held.`,
      ].join(" ")) ||
    (pending && t`Not saved yet: ${pending}`) ||
    UNSAVED[unsaved];
  const note = warning ?? (held ? t`Position held` : status);
  return (
    <>
      {(note || reason) && (
        <View style={styles.remarks}>
          {note && (
            <LiveText
              kind="tag"
              tone={warning ? "red" : held ? "accent" : "green"}
              role={error ? "alert" : undefined}
            >
              {note}
            </LiveText>
          )}
          {reason && (
            <Text kind="small" tone="muted" style={styles.reason}>
              {reason}
            </Text>
          )}
        </View>
      )}
      <View style={styles.row}>
        {children}
        <Button
          label={error ? t`Retry` : label}
          icon={error && "refresh"}
          look="primary"
          disabled={Boolean(reason)}
          onPress={onSave}
          style={styles.main}
        />
      </View>
      {stage === "asking" && <PlaceQuestion saving={saving} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
  },
  remarks: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  words: { flex: 1 },
  reason: { marginLeft: "auto" },
  main: { flexGrow: 1, minWidth: 110 },
});
