import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { AddButton } from "../../../components/AddButton";
import { BlankState } from "../../../components/BlankState";
import { BarButton } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { MenuDialog } from "../../../components/MenuDialog";
import { Screen } from "../../../components/Screen";
import { useChange } from "../../hooks/useChange";
import { selectDamageReport } from "../../redux/damage";
import { selectTally } from "../../redux/observationSelectors";
import { selectSessions, sessionDeleted } from "../../redux/sessionsSlice";
import { selectSettings } from "../../redux/settingsSlice";
import { counted } from "../../utils/numbers";
import { DamageNotice } from "./DamageNotice";
import { SurveyCard } from "./SurveyCard";

export function SessionsScreen({ navigation }) {
  const sessions = useSelector(selectSessions);
  const damage = useSelector(selectDamageReport);
  const { dismissedDamage } = useSelector(selectSettings);
  const change = useChange();
  const [menuFor, setMenuFor] = useState(null);
  const [toDelete, setToDelete] = useState(null);
  const countToDelete = useSelector(
    (state) => toDelete && selectTally(state, toDelete.id).total,
  );

  const open = useCallback(
    (session) => navigation.navigate("Session", { sessionId: session.id }),
    [navigation],
  );
  const newSurvey = {
    label: "New survey",
    onPress: () => navigation.navigate("SurveyForm"),
  };
  const notice = damage.lines.length > 0 &&
    damage.signature !== dismissedDamage && <DamageNotice report={damage} />;

  return (
    <Screen
      isTab
      fixed
      title="Groundnote"
      actions={
        <BarButton
          label="Import"
          icon="tray-arrow-down"
          onPress={() => navigation.navigate("Import")}
        />
      }
    >
      {sessions.length === 0 ? (
        <BlankState
          icon="map-marker-path"
          title="No surveys yet"
          text="A survey holds the points from one study area or outing."
          buttons={[{ ...newSurvey, icon: "plus", look: "primary" }]}
        >
          {notice}
        </BlankState>
      ) : (
        <>
          <CardList
            items={sessions}
            header={notice}
            renderCard={(session) => (
              <SurveyCard session={session} onOpen={open} onMenu={setMenuFor} />
            )}
          />
          <AddButton {...newSurvey} />
        </>
      )}

      {menuFor && (
        <MenuDialog
          title={menuFor.name}
          onDismiss={() => setMenuFor(null)}
          items={[
            {
              label: "Rename",
              icon: "pencil",
              onPress: () =>
                navigation.navigate("SurveyForm", { sessionId: menuFor.id }),
            },
            {
              label: "Import",
              icon: "tray-arrow-down",
              onPress: () =>
                navigation.navigate("Import", { sessionId: menuFor.id }),
            },
            {
              label: "Delete",
              icon: "delete",
              tone: "red",
              onPress: () => setToDelete(menuFor),
            },
          ]}
        />
      )}
      {toDelete && (
        <DeleteDialog
          title="Delete this survey?"
          text={`"${toDelete.name}" and its ${counted(countToDelete, "observation")} will be deleted.`}
          onDismiss={() => setToDelete(null)}
          onDelete={() => change(sessionDeleted(toDelete.id))}
        />
      )}
    </Screen>
  );
}
