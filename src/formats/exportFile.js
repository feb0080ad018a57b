import { surveyColumns } from "./columns";
import { stampedFileName } from "./fileNames";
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
