const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The store, photos and map files are in these folders of Documents, which iOS would copy to iCloud.
const SWIFT = `    for name in ["mmkv", "attachments"] {
      if var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first?
        .appendingPathComponent(name, isDirectory: true) {
        try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? folder.setResourceValues(values)
      }
    }`;

/** Marks those folders as excluded from backups at each launch. The build fails if there is nowhere to do so. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "groundnote-no-backup",
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor:
        /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
