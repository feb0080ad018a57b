import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { shrinkPicture } from "./pictures";

/** A picture is a file in the app's cache, as `{ uri }`. The `Viewfinder`'s ref has `takePictureAsync()`. */
export const createCamera = () => ({
  Viewfinder: CameraView,
  requestAccess: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
  // The system's picker, which needs no permission and hands over copies.
  choose: async (limit) =>
    (
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      })
    ).assets ?? [],
  shrink: async ({ uri }, longest) => ({
    uri: await shrinkPicture(uri, longest),
  }),
  discard({ uri }) {
    try {
      if (uri.startsWith("file:")) new File(uri).delete();
    } catch {
      // The cache is cleared at the next launch.
    }
  },
});
