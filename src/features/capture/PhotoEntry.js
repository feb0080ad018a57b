import { plural, t } from "@lingui/core/macro";
import { useRef, useState } from "react";

import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { CameraSheet } from "../../../components/media/CameraSheet";
import { PhotoRibbon } from "../../../components/media/PhotoRibbon";
import { MenuDialog } from "../../../components/MenuDialog";
import { TaskStatus } from "../../../components/TaskStatus";
import { errorText } from "../../../components/wording/errors";
import { MOST_PHOTOS, PHOTO_FOLDERS, photoIdsOf } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { useTask } from "../../hooks/useTask";
import { withoutNulls } from "../../utils/collections";
import { newId } from "../../utils/ids";
import { utcNow } from "../../utils/time";
import { failAs, UserError } from "../../utils/UserError";

/**
 * A form's photos, and the button that adds one. In Capture, `hold` has `begin()`, which holds
 * the position for the first photo and may give what lets it go, and the `stage` of taking it.
 */
export function PhotoEntry({ form, name, hold }) {
  const { camera, photoStore, device } = useServices();
  const task = useTask();
  const [shown, setShown] = useState(null);
  const [failure, setFailure] = useState(null);
  const release = useRef(null);
  const photos = form.values[name] || {};
  const ids = photoIdsOf({ photos });

  /** Ends the adding, with this many photos in the form. */
  function finish(count) {
    if (count === 0) release.current?.();
    setFailure(null);
    form.setStatus(undefined);
  }

  async function save(pictures) {
    const failed = [];
    let [next, error] = [photos, null];
    setShown(null);
    setFailure(null);
    await task.start(async (step) => {
      const progress = step(t`Adding a photo`);
      for (const [index, picture] of pictures
        .slice(0, MOST_PHOTOS - ids.length)
        .entries()) {
        await progress(index / pictures.length);
        const id = newId();
        const fileOf = (_path, folder) =>
          camera
            .shrink(picture, PHOTO_FOLDERS[folder])
            .catch(failAs("notPicture"));
        try {
          await photoStore.add([id], fileOf, () =>
            form.setFieldValue(name, (next = { ...next, [id]: utcNow() })),
          );
          camera.discard(picture);
        } catch (cause) {
          failed.push(picture);
          error = cause;
        }
      }
    });
    if (error) setFailure({ error, count: failed.length, retry: failed });
    else finish(Object.keys(next).length);
  }

  function begin() {
    // Save waits, or the photo would land on the next point.
    form.setStatus(t`Adding a photo`);
    if (ids.length === 0) release.current = hold?.begin();
  }

  async function take() {
    if (!(await camera.requestAccess().catch(() => false)))
      return setShown("denied");
    begin();
    setShown("camera");
  }

  const choose = () =>
    camera
      .choose(MOST_PHOTOS - ids.length)
      .then(save, (cause) =>
        setFailure({ error: new UserError("notPicture", { cause }), count: 1 }),
      );

  function giveUp() {
    failure.retry?.forEach(camera.discard);
    finish(ids.length);
  }

  function remove(id) {
    form.setFieldValue(
      name,
      ids.length > 1 ? withoutNulls({ ...photos, [id]: null }) : "",
    );
    if (ids.length === 1) release.current?.();
  }

  return (
    <>
      <PhotoRibbon ids={ids} uriOf={photoStore.uriOf} onRemove={remove}>
        {ids.length < MOST_PHOTOS && (
          <Button
            label={t`Add photo`}
            icon="camera-outline"
            disabled={Boolean(form.status || hold?.isTaken)}
            onPress={() => setShown("menu")}
          />
        )}
      </PhotoRibbon>
      <TaskStatus task={task} />
      {shown === "menu" && (
        <MenuDialog
          title={t`Add photo`}
          onDismiss={() => setShown(null)}
          items={[
            { label: t`Take photo`, icon: "camera-outline", onPress: take },
            {
              label: t`Choose from library`,
              icon: "image-outline",
              onPress() {
                begin();
                choose();
              },
            },
          ]}
        />
      )}
      {shown === "denied" && (
        <Dialog
          title={t`Camera permission is denied`}
          text={t`Groundnote uses the camera only when you take a photo. You can still choose one from your library.`}
          onDismiss={() => setShown(null)}
          buttons={[
            {
              label: t`Open settings`,
              icon: "cog",
              onPress: device.openSettings,
            },
            { label: t`Close`, look: "primary", onPress: () => setShown(null) },
          ]}
        />
      )}
      {shown === "camera" && hold?.stage !== "asking" && (
        <CameraSheet
          title={
            hold?.stage === "waiting" ? t`Stay where you are` : t`Take photo`
          }
          Viewfinder={camera.Viewfinder}
          onTaken={(picture) => save([picture])}
          onClose={() => save([])}
        />
      )}
      {failure && (
        <Dialog
          title={plural(failure.count, {
            one: "The photo was not added",
            other: "# photos were not added",
          })}
          text={errorText(failure.error)}
          buttons={[
            { label: t`Discard`, look: "tintedDanger", onPress: giveUp },
            {
              label: t`Retry`,
              look: "primary",
              onPress: () => (failure.retry ? save(failure.retry) : choose()),
            },
          ]}
        />
      )}
    </>
  );
}
