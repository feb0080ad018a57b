import { valueText } from "../../catalog/fieldKinds";
import { summaryFields } from "../../catalog/summary";
import { realNumber } from "../../utils/numbers";
import { stepOf } from "../../utils/progress";
import { encoderOf } from "./cellEncoders";
import { layersByType } from "./layers";
import { writeRows } from "./textFile";

// As KML writes colours: opacity, blue, green, red.
const COLOURS = {
  blue: "ffd84e1d",
  teal: "ff6e760f",
  green: "ff3d8015",
  olive: "ff126b6b",
  orange: "ff0c41c2",
  red: "ff1c1cb9",
  pink: "ff5d18be",
  purple: "ffce227e",
};

const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

/** XML has no way to write the control characters. */
const escaped = (text) =>
  text.replace(
    /[&<>"\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g,
    (sign) => ESCAPES[sign] ?? "\ufffd",
  );

function placemark(observation, type, columns) {
  const { lat, lon, capturedAt } = observation;
  // Codes, not labels, so that the file is the same in every language.
  const leading = summaryFields(type).map(({ key }) =>
    valueText(observation.attributes[key]),
  );
  let [data, lines] = ["", ""];
  for (const { name, get, encode } of columns) {
    const value = get(observation);
    const text = value === undefined ? "" : encode(value);
    data += `<Data name="${name}"><value>${text}</value></Data>`;
    if (text) lines += `${name}: ${text}<br>`;
  }
  // The balloon shows the description, which is HTML, so that users' text is escaped for both.
  return (
    `<Placemark><name>${escaped((leading.filter(Boolean).join(" · ") || type.key).replace(/</g, "‹"))}</name><description><![CDATA[${lines}]]></description>` +
    (capturedAt ? `<TimeStamp><when>${capturedAt}</when></TimeStamp>` : "") +
    `<styleUrl>#${type.key}</styleUrl><ExtendedData>${data}</ExtendedData>` +
    `<Point><coordinates>${realNumber(lon)},${realNumber(lat)}</coordinates></Point></Placemark>\n`
  );
}

const styleOf = ({ type: { key, colour } }) =>
  `<Style id="${key}"><IconStyle><color>${COLOURS[colour]}</color></IconStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>\n`;

/** KML 2.2, with a folder for each type. */
export async function writeKml(contents, append, progress) {
  const layers = layersByType(contents);
  append(
    `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escaped(contents.survey.name)}</name>\n`,
  );
  append(layers.map(styleOf).join(""));
  for (const [index, { type, observations, columns }] of layers.entries()) {
    const named = columns.map((column) => ({
      name: escaped(column.name),
      get: column.get,
      encode: encoderOf(column, { text: escaped }) ?? String,
    }));
    append(`<Folder><name>${type.key}</name>\n`);
    await writeRows(
      observations,
      (observation) => placemark(observation, type, named),
      "",
      append,
      stepOf(progress, index, layers.length),
    );
    append("</Folder>\n");
  }
  append("</Document></kml>\n");
}
