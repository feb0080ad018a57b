import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { Text } from "../../../components/Text";
import { errorText } from "../../../components/wording/errors";
import { PlaceQuestion } from "./PlaceQuestion";

const UNSAVED = {
  cancelled: "This one is not saved yet.",
  noFix: "Not saved: no fresh fix came in 30 seconds.",
  notHeld: "The position was not held: no fresh fix came.",
  interrupted: "Not saved: the wait for a fix was interrupted.",
};

/**
 * The footer of Capture and Re-capture, for each stage of saving. `children` stand beside
 * the button. `pending` names what is being saved, if that is no longer in the form.
 */
export function SaveControls({
  saving,
  label = "Save",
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
        <Button label="Cancel" onPress={flow.cancel} />
        <View style={styles.words}>
          <LiveText kind="strong" tone="amber">
            Waiting for a fresh fix
          </LiveText>
          <Text kind="small" tone="amber">
            Stay where you are
          </Text>
          {pending && (
            <Text kind="small" tone="muted">{`To save: ${pending}`}</Text>
          )}
        </View>
      </View>
    );
  }

  const reason = isBlocked && !held ? "Saving needs your location" : formError;
  const warning =
    (error &&
      `${pending ? `Not saved yet: ${pending}.` : "Not saved."} ${errorText(error)} Your entries are kept, and the position is held.`) ||
    (pending && `Not saved yet: ${pending}`) ||
    UNSAVED[unsaved];
  const note = warning ?? (held ? "Position held" : status);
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
          label={error ? "Retry" : label}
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
