import { fileHeading } from "../../catalog/ownFiles";
import { selectEveryObservation } from "../../redux/observationSelectors";
import { selectSessions } from "../../redux/sessionsSlice";
import { selectChangedSettings } from "../../redux/settingsSlice";
import { selectOwnTypes } from "../../redux/typesSlice";
import { stampedFileName } from "../../utils/fileNames";
import { joinedPieces } from "../../utils/textFiles";

export function backupFile(state) {
  const opening = JSON.stringify({
    ...fileHeading("backup"),
    settings: selectChangedSettings(state),
    types: selectOwnTypes(state),
    sessions: selectSessions(state),
  });
  return {
    name: stampedFileName("groundnote backup", "json"),
    pieces: joinedPieces(
      selectEveryObservation(state),
      (record) => JSON.stringify(record),
      {
        head: `${opening.slice(0, -1)},"observations":[\n`,
        between: ",\n",
        tail: "\n]}\n",
      },
    ),
  };
}
