import { Dialog } from "./Dialog";

export function DeleteDialog({ title, text, onDelete, onDismiss }) {
  return (
    <Dialog
      title={title}
      text={[text, "This can't be undone."].filter(Boolean).join(" ")}
      onDismiss={onDismiss}
      buttons={[
        { label: "Cancel", onPress: onDismiss },
        {
          label: "Delete",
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
