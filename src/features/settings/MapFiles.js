import { t } from "@lingui/core/macro";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { RemovableRow } from "../../../components/RemovableRow";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { sizeText } from "../../../components/wording/observations";
import { useServices } from "../../context/ServicesContext";
import { checkSize } from "../../formats/streams";
import { useTask } from "../../hooks/useTask";
import { addMapFile, removeMapFile } from "../../redux/mapFiles";
import { selectMapFiles } from "../../redux/settingsSlice";

const MAX_MAP_BYTES = 8e9;

export function MapFiles() {
  const { files, mapLibrary } = useServices();
  const dispatch = useDispatch();
  const entries = useSelector(selectMapFiles);
  const task = useTask();

  const add = () =>
    task.start(async (step) => {
      const [picked] = await files.pick({ multiple: false });
      if (!picked) return;
      try {
        checkSize(picked, MAX_MAP_BYTES);
        const progress = step(t`Reading ${picked.name}`);
        const file = await files.open(picked);
        await progress(1);
        await dispatch(addMapFile(mapLibrary, file));
      } finally {
        files.clearCache();
      }
    });

  return (
    <>
      {entries.map((entry) => (
        <RemovableRow
          key={entry.id}
          name={entry.name}
          text={`${sizeText(entry.size)} · ${entry.credit}`}
          onRemove={() =>
            task.start(() => dispatch(removeMapFile(mapLibrary, entry)))
          }
        />
      ))}
      <TaskStatus task={task} />
      <Button
        label={t`Add a map file`}
        icon="map-plus"

        onPress={add}
      />
      <Text
        kind="small"
        tone="muted"
      >{t`A PMTiles or MBTiles file gives you a map with no signal.`}</Text>
    </>
  );
}
