import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { createAttachments } from "../../src/services/attachments";
import { createCamera } from "../../src/services/camera";
import { disk } from "./support/fileSystem";

jest.mock("expo-file-system", () => require("./support/fileSystem"));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const camera = createCamera();

test("the library asks for no permission, a cancelled picker gives nothing, and a denial is passed on", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.choose(3)).toEqual([]);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
  });
  expect(await camera.requestAccess()).toBe(false);
});

test.each([
  [4000, 3000, [{ width: 2048 }]],
  [3000, 4000, [{ height: 2048 }]],
  [800, 600, []],
])(
  "a picture of %d by %d is always encoded afresh, never enlarged, and let go of",
  async (width, height, resizes) => {
    const [release, saveAsync] = [
      jest.fn(),
      jest.fn(async () => ({ uri: "file:///new.jpg" })),
    ];
    const context = {
      release,
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width, height, release, saveAsync }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    expect(await camera.shrink({ uri: "file:///old.heic" }, 2048)).toEqual({
      uri: "file:///new.jpg",
    });
    expect([
      context.resize.mock.calls.flat(),
      saveAsync.mock.calls[0][0].format,
      release.mock.calls.length,
    ]).toEqual([resizes, "jpeg", 2 + resizes.length]);
  },
);

test("an attachment is moved out of the cache into the folder that backups skip", async () => {
  const attachments = createAttachments();
  new File("cache/new.jpg").write([1, 2, 3]);
  await attachments.adopt("photos/a.jpg", { uri: "cache/new.jpg" });
  expect([...disk.files.keys()]).toEqual(["document/attachments/photos/a.jpg"]);
  expect([
    ...(await (await attachments.open("photos/a.jpg")).read(1, 2)),
  ]).toEqual([2, 3]);
  await attachments.remove("photos/a.jpg");
  expect(await attachments.open("photos/a.jpg")).toBeNull();
});
