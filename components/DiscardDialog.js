import { Dialog } from "./Dialog";

export function DiscardDialog({ visible, onKeep, onDiscard }) {
  if (!visible) return null;
  return (
    <Dialog
      title="Discard what you entered?"
      text="It has not been saved."
      onDismiss={onKeep}
      buttons={[
        { label: "Discard", look: "tintedDanger", onPress: onDiscard },
        { label: "Keep editing", look: "primary", onPress: onKeep },
      ]}
    />
  );
}
