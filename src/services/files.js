import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { newId } from "../utils/ids";
import { cacheFolder, readableFile } from "./cache";

const CONTENT_TYPES = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".geojson": { mimeType: "application/geo+json", UTI: "public.json" },
  ".gpkg": {
    mimeType: "application/geopackage+sqlite3",
    UTI: "public.database",
  },
  ".kml": {
    mimeType: "application/vnd.google-earth.kml+xml",
    UTI: "public.xml",
  },
  ".png": { mimeType: "image/png", UTI: "public.png" },
  ".zip": { mimeType: "application/zip", UTI: "public.zip-archive" },
  ".json": { mimeType: "application/json", UTI: "public.json" },
  ".groundnote": {
    mimeType: "application/octet-stream",
    UTI: "org.groundnote.file",
  },
};

function create(name) {
  // The real name is given only to a whole file, so a kill can't leave half of one.
  const partial = new File(cacheFolder(), `${newId()}.part`);
  partial.create();
  // On iOS, File.write's append raises an exception that JavaScript can't catch
  // when the disk is full. A handle reports it as an error.
  const handle = partial.open();
  return {
    append: (bytes) => handle.writeBytes(bytes),
    finish() {
      handle.close();
      const file = new File(cacheFolder(), name);
      partial.moveSync(file, { overwrite: true });
      return file;
    },
    discard() {
      partial.delete();
      handle.close();
    },
  };
}

async function share(file) {
  if (!(await isAvailableAsync())) return false;
  await shareAsync(file.uri, {
    ...CONTENT_TYPES[file.extension],
    dialogTitle: file.name,
  });
  return true;
}

async function saveToFolder(file) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (!/cancel/i.test(`${error.code} ${error.message}`)) throw error;
  });
  if (!folder) return null;

  const nameOf = (entry) => entry.name.normalize("NFC");
  const taken = new Set(
    folder.list().map((entry) => nameOf(entry).toLowerCase()),
  );
  let name = nameOf(file);
  for (let n = 2; taken.has(name.toLowerCase()); n++)
    name = nameOf(file).replace(/\.\w+$/, `-${n}$&`);
  if (name !== nameOf(file))
    file.moveSync(new File(cacheFolder(), name), { overwrite: true });

  try {
    await file.copy(folder);
  } catch (error) {
    folder
      .list()
      .find((entry) => nameOf(entry) === name)
      ?.delete();
    throw error;
  }
  return name;
}

// File.pickFileAsync reports errors as cancels, and on Android names a file by its content URI.
async function pick({ multiple }) {
  // Android would make the picker's copy on the UI thread, whatever the file's size.
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, uri, size, lastModified }) => ({
    name,
    size,
    modifiedAt: lastModified,
    uri: takeOver(uri),
  }));
}

/** iOS hands over a copy, which is moved to where it will be cleared. Android's address is the user's own file. */
function takeOver(uri) {
  if (Platform.OS !== "ios") return uri;
  const file = new File(cacheFolder(), newId());
  new File(uri).moveSync(file);
  return file.uri;
}

/** Hears of each file that the user opens with Groundnote, from a message or a file manager. */
function onReceived(listener) {
  function receive({ url }) {
    if (!/^(content|file):/.test(url)) return;
    clearInitialURL();
    // Android's address may end in a number. Its true name shows once it is copied.
    const { name, size } = new File(url);
    listener({ name, size, uri: takeOver(url), isReceived: true });
  }
  receive({ url: getLinkingURL() });
  const subscription = addEventListener("url", receive);
  return () => subscription.remove();
}

async function open({ uri, isReceived, ...picked }) {
  let file;
  if (Platform.OS === "ios") file = new File(uri);
  else {
    // A content address may be a pipe, which can't be read by ranges.
    const folder = new Directory(cacheFolder(), newId());
    folder.create();
    await new File(uri).copy(folder);
    [file] = folder.list();
    if (isReceived) picked.name = file.name;
    // A plain name, which SQLite can open whatever signs the true one has.
    file.moveSync(new File(cacheFolder(), newId()));
  }
  return { ...picked, ...readableFile(file) };
}

function clearCache() {
  try {
    cacheFolder().delete();
    // Earlier releases left their exports in the cache itself, and libraries have folders there.
    for (const entry of Paths.cache.list())
      if (
        /\.(csv|geojson|json|part)$|^(DocumentPicker|Camera|Image(Picker|Manipulator))$/.test(
          entry.name,
        )
      )
        entry.delete();
  } catch {
    // The next launch tries again.
  }
}

/**
 * `create` gives a writer, whose `append` is done with its bytes when it returns.
 * `pick` gives plain `{ name, size, modifiedAt, uri }`, and `open` adds `read(offset, length)`.
 * `share` gives false if there is no share sheet; `saveToFolder` gives the name used, or null if cancelled.
 */
export const createFiles = () => ({
  create,
  share,
  saveToFolder,
  pick,
  onReceived,
  open,
  clearCache,
});
