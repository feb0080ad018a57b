import { stampedFileName } from "../../formats/fileNames";
import { fileHeading } from "../../formats/ownFiles";
import { joinedPieces } from "../../formats/textFiles";
import { selectEveryObservation } from "../../redux/observationSelectors";
import { selectSessions } from "../../redux/sessionsSlice";
import { selectChangedSettings } from "../../redux/settingsSlice";
import { selectOwnTypes } from "../../redux/typesSlice";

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
      (observation) => JSON.stringify(observation),
      {
        head: `${opening.slice(0, -1)},"observations":[\n`,
        between: ",\n",
        tail: "\n]}\n",
      },
    ),
  };
}
