import { useState } from "react";
import { useStore } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { LinkCard } from "../../../components/LinkCard";
import { MenuDialog } from "../../../components/MenuDialog";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { readBackup } from "../../formats/readBackup";
import { readText } from "../../formats/textFiles";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { dataMerged } from "../../redux/dataMerged";
import { counted, grouped } from "../../utils/numbers";
import { backupFile } from "./backupFile";
import { planRestore } from "./planRestore";

export function BackupScreen() {
  const store = useStore();
  const { files } = useServices();
  const task = useFileDelivery();
  const [isBackingUp, setBackingUp] = useState(false);
  const [plan, setPlan] = useState(null);

  const choose = () =>
    task.start(async ({ slice, step }) => {
      const [file] = await files.pick({ multiple: false });
      if (!file) return;
      const backup = await step(`Reading ${file.name}`, async () =>
        readBackup(await readText(file), file.name),
      );
      setPlan(
        await slice(
          "Checking the backup",
          planRestore(backup, store.getState()),
        ),
      );
    }, "The file could not be read. Nothing was restored.");

  const restore = () =>
    task.start(async ({ step }) => {
      setPlan(null);
      await step("Restoring", () => store.dispatch(dataMerged(plan.changes)));
      return {
        tone: "green",
        text: `Restored. ${counted(plan.counts.added, "observation")} added, ${grouped(plan.counts.updated)} updated.`,
      };
    }, "Nothing was restored: storage is full or unavailable.");

  return (
    <Screen title="Back up and restore">
      <TaskStatus task={task} />
      <LinkCard
        icon="tray-arrow-up"
        title="Back up everything"
        text="Surveys, observations, your types and settings, in one file"
        onPress={() => setBackingUp(true)}
      />
      <LinkCard
        icon="backup-restore"
        title="Restore"
        text="Merge a backup into this phone"
        onPress={choose}
      />
      <Text kind="small" tone="muted">
        Groundnote keeps no copy anywhere else. Keep your backup off this phone.
      </Text>

      {isBackingUp && (
        <MenuDialog
          title="Back up everything"
          onDismiss={() => setBackingUp(false)}
          items={[
            {
              label: "Share",
              icon: "export-variant",
              onPress: () => task.share(backupFile(store.getState())),
            },
            {
              label: "Save to folder",
              icon: "folder-open",
              onPress: () => task.saveToFolder(backupFile(store.getState())),
            },
          ]}
        />
      )}
      {plan && (
        <Dialog
          title="Restore this backup?"
          text="Where both hold the same thing, the later change wins. Nothing is deleted."
          onDismiss={() => setPlan(null)}
          buttons={[
            { label: "Cancel", onPress: () => setPlan(null) },
            { label: "Restore", look: "primary", onPress: restore },
          ]}
        >
          <Fact
            label="Surveys to add or update"
            text={grouped(plan.changes.sessions.length)}
          />
          <Fact label="Observations to add" text={grouped(plan.counts.added)} />
          <Fact
            label="Observations to update"
            text={grouped(plan.counts.updated)}
          />
          <Fact label="Already here" text={grouped(plan.counts.kept)} />
          <Fact
            label="Settings"
            text={plan.changes.settings ? "From the backup" : "Unchanged"}
          />
        </Dialog>
      )}
    </Screen>
  );
}
