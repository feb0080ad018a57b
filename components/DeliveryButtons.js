import { t } from "@lingui/core/macro";

import { ButtonRow } from "./Button";
import { TaskStatus } from "./TaskStatus";

/** A footer that hands `file()` to a folder or the share sheet, through a useFileDelivery task. */
export function DeliveryButtons({ delivery, file }) {
  return (
    <>
      <TaskStatus task={delivery} />
      <ButtonRow
        buttons={[
          {
            label: t`Save to folder`,
            onPress: () => delivery.saveToFolder(file),
          },
          {
            label: t`Share`,
            icon: "share-variant",
            look: "primary",
            onPress: () => delivery.share(file),
          },
        ]}
      />
    </>
  );
}
