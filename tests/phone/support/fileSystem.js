// expo-file-system over a Map. As in its native source, creating or moving
// onto a name that exists fails unless told to overwrite, and a move changes the File.

export const disk = { files: new Map(), isFull: false };

function claim(uri, options) {
  if (disk.files.has(uri) && !options?.overwrite)
    throw new Error("Destination already exists");
}

export class File {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get extension() {
    return this.name.slice(this.name.lastIndexOf("."));
  }
  get size() {
    return disk.files.get(this.uri)?.length;
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  create(options) {
    claim(this.uri, options);
    disk.files.set(this.uri, []);
  }
  write(bytes) {
    if (disk.isFull) throw new Error("No space left on device");
    disk.files.set(this.uri, [...bytes]);
  }
  async copy(target) {
    const copy = target.list ? new File(target, this.name) : target;
    copy.create();
    copy.write(disk.files.get(this.uri));
  }
  open() {
    const contents = () => disk.files.get(this.uri);
    return {
      writeBytes: (bytes) => this.write([...contents(), ...bytes]),
      readBytes(length) {
        return Uint8Array.from(
          contents().slice(this.offset, this.offset + length),
        );
      },
      close() {},
    };
  }
  moveSync(target, options) {
    claim(target.uri, options);
    disk.files.set(target.uri, disk.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  move = async (...values) => this.moveSync(...values);
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ""));
  }
  delete = () => disk.files.delete(this.uri);
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  toString = () => this.uri;
  create() {}
  list = () =>
    [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this}/`))
      .map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}

export const FileMode = { ReadOnly: "r" };

export const Paths = {
  cache: new Directory("cache"),
  document: new Directory("document"),
};
