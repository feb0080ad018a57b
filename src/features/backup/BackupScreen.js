import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { DamageNotice } from "../../../components/DamageNotice";
import { LinkCard } from "../../../components/LinkCard";
import { MenuDialog } from "../../../components/MenuDialog";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { useDamageNotice } from "../../hooks/useDamageNotice";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { useImportPicker } from "../../hooks/useImportPicker";
import { backupFile } from "../../redux/ownFiles";

export function BackupScreen() {
  const dispatch = useDispatch();
  const task = useFileDelivery();
  const damage = useDamageNotice();
  const restore = useImportPicker(task);
  const [isBackingUp, setBackingUp] = useState(false);

  const backUp = (tools) => dispatch(backupFile(tools));

  return (
    <Screen title={t`Back up and restore`}>
      <TaskStatus task={task} />
      {damage.damage.length > 0 && <DamageNotice {...damage} />}
      <LinkCard
        icon="tray-arrow-up"
        title={t`Back up everything`}
        text={t`Surveys, photos, your types and settings, in one file`}
        onPress={() => setBackingUp(true)}
      />
      <LinkCard
        icon="backup-restore"
        title={t`Restore`}
        text={t`Merge a backup into this phone`}
        onPress={restore}
      />
      <Text
        kind="small"
        tone="muted"
      >{t`Groundnote keeps no copy anywhere else. Keep your backup off this phone.`}</Text>

      {isBackingUp && (
        <MenuDialog
          title={t`Back up everything`}
          onDismiss={() => setBackingUp(false)}
          items={[
            {
              label: t`Share`,
              icon: "export-variant",
              onPress: () => task.share(backUp),
            },
            {
              label: t`Save to folder`,
              icon: "folder-open",
              onPress: () => task.saveToFolder(backUp),
            },
          ]}
        />
      )}
    </Screen>
  );
}
