import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { writeFile } from "../../src/formats/streams";
import { createFiles } from "../../src/services/files";
import { disk } from "./support/fileSystem";

jest.mock("expo-file-system", () => require("./support/fileSystem"));
jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const files = createFiles();
const write = (...texts) =>
  writeFile(files, {
    name: "park.csv",
    write: async (append) => texts.forEach(append),
  });
const onDisk = () =>
  Object.fromEntries(
    [...disk.files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString()]),
  );

beforeEach(() => {
  Object.assign(disk, { files: new Map(), isFull: false });
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory("folder"));
});

test("pieces become one UTF-8 file, and a failed export leaves the one before it whole", async () => {
  await write("old");
  await write("\ufeffa,", "樹");
  disk.isFull = true;
  await expect(write("b")).rejects.toThrow("exportFailed");
  expect(onDisk()).toEqual({ "cache/files/park.csv": "\ufeffa,樹" });
});

test("sharing gives the file's type, or says that there is no share sheet", async () => {
  const file = await write("a");
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect([await files.share(file), await files.share(file)]).toEqual([
    false,
    true,
  ]);
  expect(shareAsync.mock.calls).toEqual([
    ["cache/files/park.csv", expect.objectContaining({ mimeType: "text/csv" })],
  ]);
});

test("saving to a folder never overwrites, and leaves nothing when it fails", async () => {
  const file = await write("a");
  expect([
    await files.saveToFolder(file),
    await files.saveToFolder(file),
  ]).toEqual(["park.csv", "park-2.csv"]);
  disk.isFull = true;
  await expect(files.saveToFolder(file)).rejects.toThrow("No space");
  expect(onDisk()).toEqual({
    "cache/files/park-2-2.csv": "a",
    "folder/park.csv": "a",
    "folder/park-2.csv": "a",
  });
});

test.each([
  "File picking was cancelled by the user",
  "The file picker was cancelled by the user",
])("%j is not a failure", async (message) => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error(message));
  expect(await files.saveToFolder(await write("a"))).toBeNull();
});

test("a picked file keeps its name, is read by ranges, and leaves nothing in the cache", async () => {
  disk.files.set("picked/8f3a", [65, 66, 67]);
  disk.files.set("cache/earlier.csv", []);
  getDocumentAsync
    .mockResolvedValueOnce({
      assets: [{ name: "ana.csv", uri: "picked/8f3a", size: 3 }],
    })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  const [picked] = await files.pick({ multiple: true });
  // Nothing has been copied yet, so a file that is too large is refused at once.
  expect(getDocumentAsync).toHaveBeenCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
  });
  expect(disk.files.size).toBe(2);
  const { name, size, read } = await files.open(picked);
  expect([name, size, [...(await read(1, 5))]]).toEqual([
    "ana.csv",
    3,
    [66, 67],
  ]);
  await write("a");
  files.clearCache();
  // iOS hands over a copy, and Android the user's own file.
  expect(onDisk()).toEqual(
    Platform.OS === "ios" ? {} : { "picked/8f3a": "ABC" },
  );
  expect(await files.pick({ multiple: true })).toEqual([]);
});

test("a file opened with the app is heard of at launch and later, and other links are not", async () => {
  disk.files.set("file:/inbox/park.groundnote", [65]);
  getLinkingURL.mockReturnValue("file:/inbox/park.groundnote");
  const heard = [];
  files.onReceived((file) => heard.push(file));
  for (const url of ["exp+groundnote://client", "content://chat/7"])
    addEventListener.mock.lastCall[1]({ url });
  expect(heard.map(({ name }) => name)).toEqual(["park.groundnote", "7"]);
  expect(await files.open(heard[0])).toMatchObject({
    name: "park.groundnote",
    size: 1,
  });
});
