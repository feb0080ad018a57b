import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, IconButton } from "../../../components/Button";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { LiveText } from "../../../components/LiveText";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { grouped } from "../../language/shownNumbers";
import {
  deleteObservations,
  setVerified,
} from "../../redux/observationChanges";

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
          label={t`Stop selecting`}
          icon="close"
          onPress={selection.stop}
        />
        <LiveText kind="strong" style={styles.count}>
          {hidden > 0
            ? t`${grouped(ids.length)} selected, ${grouped(hidden)} not shown`
            : t`${grouped(ids.length)} selected`}
        </LiveText>
        {selection.shown.length < listedCount ? (
          <Button label={t`Select all`} onPress={selection.selectAll} />
        ) : (
          <Button label={t`Select none`} onPress={selection.selectNone} />
        )}
      </View>
      <ButtonRow
        buttons={[
          {
            label: t`Delete`,
            look: "tintedDanger",
            disabled,
            onPress: () => setConfirming(true),
          },
          { label: t`Unverify`, disabled, onPress: mark(false) },
          { label: t`Verify`, look: "primary", disabled, onPress: mark(true) },
        ]}
      />
      {isConfirming && (
        <DeleteDialog
          title={t`Delete ${plural(ids.length, { one: "# observation", other: "# observations" })}?`}
          text={
            hidden > 0 &&
            t`That includes ${grouped(hidden)} that the filters now hide.`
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
