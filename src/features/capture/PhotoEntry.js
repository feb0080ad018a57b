import { useRef, useState } from "react";

import { Button } from "../../../components/Button";
import { CameraSheet } from "../../../components/media/CameraSheet";
import { PhotoRibbon } from "../../../components/media/PhotoRibbon";
import { MenuDialog } from "../../../components/MenuDialog";
import { Notice } from "../../../components/Notice";
import { TaskStatus } from "../../../components/TaskStatus";
import { MOST_PHOTOS, PHOTO_FOLDERS, photoIdsOf } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { useTask } from "../../hooks/useTask";
import { withoutNulls } from "../../utils/collections";
import { newId } from "../../utils/ids";
import { utcNow } from "../../utils/time";
import { UserError } from "../../utils/UserError";

/** A form's photos, and the button that adds one. `onFirst()` is called as the first is begun, and may give what undoes it. */
export function PhotoEntry({ form, name, onFirst }) {
  const { camera, photoStore, device } = useServices();
  const task = useTask();
  const [shown, setShown] = useState(null);
  const [unsaved, setUnsaved] = useState([]);
  const undoFirst = useRef(null);
  const photos = form.values[name] || {};
  const ids = photoIdsOf({ photos });

  const save = (pictures) =>
    task.start(async (step) => {
      const progress = step("Saving the photo");
      let next = photos;
      for (const [index, picture] of pictures.entries()) {
        setUnsaved(pictures.slice(index));
        await progress(index / pictures.length);
        const id = newId();
        const fileOf = (_path, folder) =>
          camera
            .shrink(picture, PHOTO_FOLDERS[folder])
            .catch((cause) =>
              Promise.reject(new UserError("notPicture", { cause })),
            );
        await photoStore.add([id], fileOf, () =>
          form.setFieldValue(name, (next = { ...next, [id]: utcNow() })),
        );
        camera.discard(picture);
      }
      setUnsaved([]);
    });

  async function finish(pictures) {
    setShown(null);
    if (pictures.length === 0) return undoFirst.current?.();
    // Save waits, or the photo would land on the next point.
    form.setStatus("Saving the photo");
    await save(pictures.slice(0, MOST_PHOTOS - ids.length));
    form.setStatus(undefined);
  }

  const begin = () =>
    (undoFirst.current = ids.length === 0 ? onFirst?.() : null);

  async function take() {
    if (!(await camera.requestAccess().catch(() => false)))
      return setShown("denied");
    begin();
    setShown("camera");
  }

  async function choose() {
    begin();
    finish(await camera.choose(MOST_PHOTOS - ids.length).catch(() => []));
  }

  const remove = (id) =>
    form.setFieldValue(
      name,
      ids.length > 1 ? withoutNulls({ ...photos, [id]: null }) : "",
    );

  return (
    <>
      <PhotoRibbon ids={ids} uriOf={photoStore.uriOf} onRemove={remove}>
        {ids.length < MOST_PHOTOS && (
          <Button
            label="Add photo"
            icon="camera-outline"

            disabled={Boolean(form.status)}
            onPress={() => setShown("menu")}
          />
        )}
      </PhotoRibbon>
      {shown === "denied" && (
        <Notice
          tone="amber"
          title="Camera permission is denied"
          text="Groundnote uses the camera only when you take a photo. You can still choose one from your library."
          buttons={[
            {
              label: "Open settings",
              icon: "cog",
              onPress: device.openSettings,
            },
          ]}
        />
      )}
      <TaskStatus
        task={{
          ...task,
          outcome: task.outcome && {
            ...task.outcome,
            title: "The photo was not added",
            buttons: [
              {
                label: "Retry",
                icon: "refresh",
                onPress: () => finish(unsaved),
              },
            ],
          },
        }}
      />
      {shown === "menu" && (
        <MenuDialog
          title="Add photo"
          onDismiss={() => setShown(null)}
          items={[
            { label: "Take photo", icon: "camera-outline", onPress: take },
            {
              label: "Choose from library",
              icon: "image-outline",
              onPress: choose,
            },
          ]}
        />
      )}
      {shown === "camera" && (
        <CameraSheet
          Viewfinder={camera.Viewfinder}
          onTaken={(picture) => finish([picture])}
          onClose={() => finish([])}
        />
      )}
    </>
  );
}
