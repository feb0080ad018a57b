import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";

import { writePieces } from "../../src/formats/textFiles";
import { createFiles } from "../../src/services/files";
import { runInSlices } from "../../src/utils/slices";

const mockDisk = { files: new Map(), isFull: false };

// As in the native source, creating or moving onto a name that exists fails unless told to overwrite.
jest.mock("expo-file-system", () => {
  function claim(uri, options) {
    if (mockDisk.files.has(uri) && !options?.overwrite)
      throw new Error("Destination already exists");
  }
  class MockFile {
    constructor(...parts) {
      this.uri = parts.join("/");
      this.name = this.uri.split("/").at(-1);
      this.extension = this.name.slice(this.name.lastIndexOf("."));
      this.size = mockDisk.files.get(this.uri)?.length;
    }
    create(options) {
      claim(this.uri, options);
      mockDisk.files.set(this.uri, []);
    }
    write(bytes) {
      if (mockDisk.isFull) throw new Error("No space left on device");
      mockDisk.files.set(this.uri, [...bytes]);
    }
    open = () => ({
      writeBytes: (bytes) =>
        this.write([...mockDisk.files.get(this.uri), ...bytes]),
      close() {},
    });
    moveSync(target, options) {
      claim(target.uri, options);
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
      this.delete();
    }
    delete = () => mockDisk.files.delete(this.uri);
    bytes = async () => Uint8Array.from(mockDisk.files.get(this.uri));
  }
  return {
    File: MockFile,
    Paths: { cache: "cache" },
    Directory: { pickDirectoryAsync: jest.fn() },
  };
});
jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const files = createFiles();
const write = (...texts) =>
  runInSlices(
    writePieces(
      files,
      "park.csv",
      texts.map((text) => [text, 0]),
    ),
  );
const onDisk = () =>
  Object.fromEntries(
    [...mockDisk.files].map(([uri, bytes]) => [
      uri,
      Buffer.from(bytes).toString(),
    ]),
  );

const folder = {
  list: () =>
    [...mockDisk.files.keys()]
      .filter((uri) => uri.startsWith("folder/"))
      .map((uri) => new File(uri)),
  createFile(name) {
    const file = new File("folder", name);
    file.create();
    return file;
  },
};

beforeEach(() => {
  Object.assign(mockDisk, { files: new Map(), isFull: false });
  Directory.pickDirectoryAsync.mockResolvedValue(folder);
});

test("pieces become one UTF-8 file, and a failed export leaves the one before it whole", async () => {
  await write("old");
  await write("\ufeffa,", "樹");
  mockDisk.isFull = true;
  await expect(write("b")).rejects.toThrow("No space");
  expect(onDisk()).toEqual({ "cache/park.csv": "\ufeffa,樹" });
});

test("sharing gives the file's type, or says that there is no share sheet", async () => {
  const file = await write("a");
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect([await files.share(file), await files.share(file)]).toEqual([
    false,
    true,
  ]);
  expect(shareAsync.mock.calls).toEqual([
    ["cache/park.csv", expect.objectContaining({ mimeType: "text/csv" })],
  ]);
});

test("saving to a folder never overwrites, and leaves nothing when it fails", async () => {
  const file = await write("a");
  expect([
    await files.saveToFolder(file),
    await files.saveToFolder(file),
  ]).toEqual(["park.csv", "park-2.csv"]);
  mockDisk.isFull = true;
  await expect(files.saveToFolder(file)).rejects.toThrow("No space");
  expect(onDisk()).toEqual({
    "cache/park.csv": "a",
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

test("picked files keep the names that the user sees", async () => {
  mockDisk.files.set("cache/8f3a", [65]);
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ name: "ana.csv", uri: "cache/8f3a" }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  const [{ name, size, bytes }] = await files.pick({ multiple: true });
  expect([name, size, [...(await bytes())]]).toEqual(["ana.csv", 1, [65]]);
  expect(onDisk()).toEqual({});
  expect(await files.pick({ multiple: true })).toEqual([]);
});
