import { msg } from "@lingui/core/macro";

// iOS shows these itself. app.config.js takes them from the catalogues by their ids.
export const PERMISSION_TEXTS = [
  msg({
    id: "NSLocationWhenInUseUsageDescription",
    message:
      "Groundnote records where each observation is made. Your location stays on this device.",
  }),
  msg({
    id: "NSCameraUsageDescription",
    message:
      "Groundnote takes photos of what you observe. They stay on this device.",
  }),
  msg({
    id: "NSPhotoLibraryUsageDescription",
    message: "Groundnote copies only the pictures that you choose.",
  }),
  // The location and sensor libraries link CoreMotion, and App Store Connect rejects a build without this text.
  msg({
    id: "NSMotionUsageDescription",
    message:
      "Groundnote does not read motion or fitness data, and never asks for it.",
  }),
];
