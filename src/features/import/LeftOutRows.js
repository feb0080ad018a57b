import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { Dialog } from "../../../components/Dialog";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { forEachLeftOut, leftOutFile } from "../../formats/leftOutRows";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { counted } from "../../utils/numbers";

const LIST_PX = 360;

/** A button that shows every row left out of an import, and offers them as a file. */
export function LeftOutRows({ table, report, reasonText }) {
  const task = useFileDelivery();
  const [rows, setRows] = useState(null);
  const close = () => setRows(null);

  const show = () =>
    task.start(async (step) => {
      const found = [];
      const visit = ({ rowNumber, reason, cells }) =>
        found.push({
          id: String(rowNumber),
          reason,
          text: cells.filter(Boolean).join(" · ").slice(0, 200),
        });
      await forEachLeftOut(table, report, visit, step("Finding the rows"));
      setRows(found);
    });

  function deliver(handOver) {
    close();
    handOver(() => leftOutFile(table, report, reasonText));
  }

  return (
    <>
      <Button label="See the rows left out" onPress={show} />
      <TaskStatus task={task} />
      {rows && (
        <Dialog
          title={`${counted(rows.length, "row")} left out`}
          onDismiss={close}
          list={
            <View
              style={{
                flexShrink: 1,
                height: Math.min(LIST_PX, 70 * rows.length),
              }}
            >
              <CardList
                inDialog
                items={rows}
                renderCard={({ id, reason, text }) => (
                  <View accessible tabIndex={0}>
                    <Text kind="tag">{`Row ${id}: ${reasonText(reason)}`}</Text>
                    <Text kind="small" tone="muted" numberOfLines={2}>
                      {text}
                    </Text>
                  </View>
                )}
              />
            </View>
          }
          buttons={[
            {
              label: "Save to folder",
              onPress: () => deliver(task.saveToFolder),
            },
            { label: "Share", onPress: () => deliver(task.share) },
            { label: "Close", look: "primary", onPress: close },
          ]}
        />
      )}
    </>
  );
}
