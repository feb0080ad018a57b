import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";

const CONTENT_TYPES = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".geojson": { mimeType: "application/geo+json", UTI: "public.json" },
  ".json": { mimeType: "application/json", UTI: "public.json" },
};

function create(name) {
  // The real name is given only to a whole file, so a kill can't leave half of one.
  const partial = new File(Paths.cache, "unfinished.part");
  partial.create({ overwrite: true });
  // On iOS, File.write's append raises an exception that JavaScript can't catch
  // when the disk is full. A handle reports it as an error.
  const handle = partial.open();
  const encoder = new TextEncoder();
  return {
    append: (text) => handle.writeBytes(encoder.encode(text)),
    finish() {
      handle.close();
      const file = new File(Paths.cache, name);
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

  const taken = new Set(
    folder.list().map((entry) => entry.name.normalize("NFC")),
  );
  let { name } = file;
  for (let n = 2; taken.has(name); n++)
    name = file.name.replace(/\.\w+$/, `-${n}$&`);

  // With any other type, Android may add an ending of its own to the name.
  const copy = folder.createFile(name, "application/octet-stream");
  try {
    copy.write(await file.bytes());
  } catch (error) {
    copy.delete();
    throw error;
  }
  return name;
}

// File.pickFileAsync reports errors as cancels, and on Android names a file by its content URI.
async function pick({ multiple }) {
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    // This is the picker's copy in our cache, not the user's file.
    return {
      name,
      size: file.size,
      bytes: () => file.bytes().finally(() => file.delete()),
    };
  });
}

/** `share` gives false if there is no share sheet; `saveToFolder` gives the name used, or null if cancelled. */
export const createFiles = () => ({ create, share, saveToFolder, pick });
