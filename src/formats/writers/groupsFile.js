import { columnName, valueText } from "../../catalog/fieldKinds";
import { realNumber, rounded } from "../../utils/numbers";
import { stampedFileName } from "../fileNames";
import { writeRows } from "./textFile";
import { FORMATS } from "./textFormats";

const HEADER = [
  "group",
  "observations",
  "field",
  "count",
  "minimum",
  "median",
  "mean",
  "maximum",
  "uniformity",
];

/** Summary's groups as CSV, with a row for each of a group's `sectionsOf(observations)`. */
export const groupsFile = (survey, groups, sectionsOf) => ({
  name: stampedFileName(`${survey.name} groups`, "csv"),
  async write(append, progress) {
    const { head, text, tail } = FORMATS.csv;
    const cellsOf = ({ type, name, count, spread, uniformity }) => [
      columnName(type, { key: name }),
      count,
      ...[spread.min, spread.median, spread.mean, spread.max, uniformity].map(
        (value) => (value === null ? "" : realNumber(rounded(value, 8))),
      ),
    ];
    function rowsOf({ value, observations }) {
      const figures = sectionsOf(observations).map(cellsOf);
      return (figures.length > 0 ? figures : [HEADER.slice(2).fill("")])
        .map(
          (cells) =>
            [text(valueText(value)), observations.length, ...cells] + tail,
        )
        .join("");
    }
    append(head(HEADER.map((name) => ({ name }))));
    await writeRows(groups, rowsOf, "", append, progress);
  },
});
