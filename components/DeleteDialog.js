import { t } from "@lingui/core/macro";

import { Dialog } from "./Dialog";

export function DeleteDialog({ title, text, onDelete, onDismiss }) {
  return (
    <Dialog
      title={title}
      text={[text, t`This can't be undone.`].filter(Boolean).join(" ")}
      onDismiss={onDismiss}
      buttons={[
        { label: t`Cancel`, onPress: onDismiss },
        {
          label: t`Delete`,
          look: "danger",
          onPress() {
            onDismiss();
            onDelete();
          },
        },
      ]}
    />
  );
}
