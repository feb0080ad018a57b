import { StyleSheet, View } from "react-native";

import { Button, ButtonRow } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { LiveText } from "../../../components/LiveText";
import { TapGuard } from "../../../components/TapGuard";
import { Text } from "../../../components/Text";
import { positionText } from "../../utils/geometry";
import { metres } from "../../utils/numbers";
import { capturedText } from "../../utils/time";

function Waiting({ onCancel }) {
  return (
    <TapGuard style={styles.row}>
      <LiveText kind="strong" tone="amber" style={styles.main}>
        Waiting for a fresh fix
      </LiveText>
      <Button label="Cancel" onPress={onCancel} />
    </TapGuard>
  );
}

/** The footer of Capture and Re-capture, for each stage of saving. `children` stand beside the button. */
export function SaveControls({
  saving,
  label = "Save",
  formError,
  status,
  onSave = saving.save,
  children,
}) {
  const { name, place, unsaved } = saving.stage;
  if (name === "waiting") return <Waiting onCancel={saving.cancel} />;

  if (name === "failed") {
    return (
      <>
        <LiveText kind="tag" tone="red" role="alert">
          Not saved: storage is full or unavailable. Your entries and this
          position are kept.
        </LiveText>
        <ButtonRow
          buttons={[
            { label: "Cancel", onPress: saving.cancel },
            {
              label: "Retry",
              icon: "refresh",
              look: "primary",
              disabled: Boolean(formError),
              onPress: saving.saveAnyway,
            },
          ]}
        />
      </>
    );
  }

  const reason = saving.reasonOff ?? formError;
  return (
    <>
      {(unsaved || status || reason) && (
        <View style={styles.remarks}>
          {(unsaved || status) && (
            <LiveText kind="tag" tone={unsaved ? "red" : "green"}>
              {unsaved ?? status}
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
          label={label}
          look="primary"
          disabled={Boolean(reason)}
          onPress={onSave}
          style={styles.main}
        />
      </View>
      {name === "confirming" && (
        <Dialog
          guarded
          title="Accuracy is poor"
          text="Open sky and a few seconds standing still usually give a better fix."
          onDismiss={saving.cancel}
          buttons={[
            {
              label: "Wait for a better fix",
              look: "primary",
              onPress: saving.cancel,
            },
            {
              label: "Save anyway",
              look: "dangerOutline",
              onPress: saving.saveAnyway,
            },
          ]}
        >
          <Fact label="Accuracy" text={metres(place.accuracyM)} />
          <Fact label="Position" text={positionText(place)} mono />
          <Fact label="Time" text={capturedText(place, { exact: true })} />
        </Dialog>
      )}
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
  reason: { marginLeft: "auto" },
  main: { flexGrow: 1, minWidth: 110 },
});
