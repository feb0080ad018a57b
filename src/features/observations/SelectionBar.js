import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, IconButton } from "../../../components/Button";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { LiveText } from "../../../components/LiveText";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { deleteObservations, setVerified } from "../../redux/observationsSlice";
import { counted, grouped } from "../../utils/numbers";

export function SelectionBar({ surveyId, selection, listedCount }) {
  const change = useChange();
  const { photoStore } = useServices();
  const [isConfirming, setConfirming] = useState(false);
  const ids = [...selection.ids];
  const hidden = ids.length - selection.shown.length;
  const disabled = ids.length === 0;
  const mark = (verified) => () =>
    change(setVerified({ surveyId, ids, verified }), selection.stop);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          label="Stop selecting"
          icon="close"
          onPress={selection.stop}
        />
        <LiveText
          kind="strong"
          style={styles.count}
        >{`${grouped(ids.length)} selected${hidden > 0 ? `, ${grouped(hidden)} not shown` : ""}`}</LiveText>
        {selection.shown.length < listedCount ? (
          <Button label="Select all" onPress={selection.selectAll} />
        ) : (
          <Button label="Select none" onPress={selection.selectNone} />
        )}
      </View>
      <ButtonRow
        buttons={[
          {
            label: "Delete",
            look: "tintedDanger",
            disabled,
            onPress: () => setConfirming(true),
          },
          { label: "Unverify", disabled, onPress: mark(false) },
          { label: "Verify", look: "primary", disabled, onPress: mark(true) },
        ]}
      />
      {isConfirming && (
        <DeleteDialog
          title={`Delete ${counted(ids.length, "observation")}?`}
          text={
            hidden > 0 &&
            `That includes ${grouped(hidden)} that the filters now hide.`
          }
          onDismiss={() => setConfirming(false)}
          onDelete={() =>
            change(deleteObservations({ surveyId, ids }), () => {
              selection.stop();
              photoStore.sweep();
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  count: { flexGrow: 1 },
});
