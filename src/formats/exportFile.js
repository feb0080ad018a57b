import { surveyColumns } from "./columns";
import { stampedFileName } from "./fileNames";
import { archivesWithPhotos } from "./photoArchive";
import { writeGeopackage } from "./writers/geopackage";
import { writeKml } from "./writers/kml";
import { writeTextFile } from "./writers/textFile";

const WRITERS = {
  csv: writeTextFile,
  geojson: writeTextFile,
  gpkg: writeGeopackage,
  kml: writeKml,
};

/** The `chosen` of a survey's `observations`, as a file to write. A GeoPackage needs the `sqlite` service. */
export const exportFile = (contents) => ({
  name: stampedFileName(contents.survey.name, contents.formatKey),
  async write(append, progress) {
    const columns = await surveyColumns(contents, progress);
    await WRITERS[contents.formatKey](
      { ...contents, columns },
      append,
      progress,
    );
  },
});

/** The same in a ZIP with its `photos` (see photoArchive.js), and a column of their paths. */
export function exportWithPhotos(contents, photos) {
  const { name, write } = exportFile({
    ...contents,
    photoIds: new Set(photos.map(({ id }) => id)),
  });
  return archivesWithPhotos(
    name.replace(/\w+$/, "zip"),
    photos,
    (add, progress) =>
      add(name, (put) => write(put, progress), { compress: false }),
  );
}
