import { t } from "@lingui/core/macro";

import { Dialog } from "./Dialog";

export function DiscardDialog({ visible, onKeep, onDiscard }) {
  if (!visible) return null;
  return (
    <Dialog
      title={t`Discard what you entered?`}
      text={t`It has not been saved.`}
      onDismiss={onKeep}
      buttons={[
        { label: t`Discard`, look: "tintedDanger", onPress: onDiscard },
        { label: t`Keep editing`, look: "primary", onPress: onKeep },
      ]}
    />
  );
}
