import { Image } from "expo-image";
import { useImperativeHandle, useState } from "react";

import { PHOTO_FOLDERS, photoPath } from "../../src/catalog/photos";
import { shrinkPicture } from "../../src/services/pictures";
import { seededRandom } from "../sampleData";
import { chooseFiles } from "./browserFiles";
import { readableBlob } from "./files";

/** A tree beside a road, as a JPEG's address. */
function drawScene() {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: 1800,
    height: 2400,
  });
  const context = canvas.getContext("2d");
  const random = seededRandom(Date.now() % 1e6);
  for (const [colour, ...box] of [
    ["#bfdcf5", 0, 0, 1800, 1700],
    ["#c9a98c", 0, 800, 520, 900],
    ["#e3d6c3", 1250, 950, 550, 750],
    ["#b9bcc2", 0, 1700, 1800, 420],
    ["#565c66", 0, 2120, 1800, 280],
    ["#5b4330", 835, 1000, 130, 980],
  ]) {
    context.fillStyle = colour;
    context.fillRect(...box);
  }
  for (let leaf = 0; leaf < 700; leaf++) {
    const [angle, reach] = [7 * random(), 600 * Math.sqrt(random())];
    context.fillStyle = `hsl(${90 + 40 * random()} 45% ${22 + 22 * random()}%)`;
    context.beginPath();
    context.arc(
      900 + reach * Math.cos(angle),
      820 + 0.9 * reach * Math.sin(angle),
      30 + 40 * random(),
      0,
      7,
    );
    context.fill();
  }
  return canvas.toDataURL("image/jpeg");
}

function Viewfinder({ ref, style, onCameraReady }) {
  const [uri] = useState(drawScene);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri }) }));
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      onLoad={onCameraReady}
      style={style}
    />
  );
}

/** A drawn scene for the camera, and the browser's chooser for the library. Pictures are shrunk as on a phone. */
export const createFakeCamera = (conditions, log) => ({
  Viewfinder,
  async requestAccess() {
    log.cameraRequests++;
    return conditions.allowsCamera;
  },
  choose: async () =>
    (await chooseFiles({ multiple: true })).map((file) => ({
      uri: URL.createObjectURL(file),
    })),
  shrink: async ({ uri }, longest) =>
    readableBlob(await (await fetch(await shrinkPicture(uri, longest))).blob()),
  discard: ({ uri }) => URL.revokeObjectURL(uri),
});

/** Gives these photos the files of one drawn scene. */
export async function storeSamplePhotos({ attachments }, ids) {
  for (const [folder, longest] of Object.entries(PHOTO_FOLDERS)) {
    const blob = await (
      await fetch(await shrinkPicture(drawScene(), longest))
    ).blob();
    ids.forEach((id) =>
      attachments.blobs.set(photoPath(id, folder), blob.slice()),
    );
  }
}
