import { fromBase64 } from "@exodus/bytes/base64.js";
import { captureRef } from "react-native-view-shot";

/** A view as the bytes of a PNG. */
export const snapshot = async (view) =>
  fromBase64(
    (await captureRef(view, { format: "png", result: "base64" })).replace(
      /\s/g,
      "",
    ),
  );
