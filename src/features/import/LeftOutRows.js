import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { Dialog } from "../../../components/Dialog";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { forEachLeftOut, leftOutFile } from "../../formats/leftOutRows";
import { useFileDelivery } from "../../hooks/useFileDelivery";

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
      await forEachLeftOut(table, report, visit, step(t`Finding the rows`));
      setRows(found);
    });

  function deliver(handOver) {
    close();
    handOver(() => leftOutFile(table, report, reasonText));
  }

  return (
    <>
      <Button label={t`See the rows left out`} onPress={show} />
      <TaskStatus task={task} />
      {rows && (
        <Dialog
          title={t`${plural(rows.length, { one: "# row", other: "# rows" })} left out`}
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
                    <Text kind="tag">{t`Row ${id}: ${reasonText(reason)}`}</Text>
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
              label: t`Save to folder`,
              onPress: () => deliver(task.saveToFolder),
            },
            { label: t`Share`, onPress: () => deliver(task.share) },
            { label: t`Close`, look: "primary", onPress: close },
          ]}
        />
      )}
    </>
  );
}
