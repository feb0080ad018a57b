import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { AddButton } from "../../../components/AddButton";
import { BlankState } from "../../../components/BlankState";
import { BarButton } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { DamageNotice } from "../../../components/DamageNotice";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { DraftNotice } from "../../../components/DraftNotice";
import { MenuDialog } from "../../../components/MenuDialog";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { useDamageNotice } from "../../hooks/useDamageNotice";
import { useDrafts } from "../../hooks/useDrafts";
import { useTask } from "../../hooks/useTask";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { selectTally } from "../../redux/observationSelectors";
import { deleteSurvey, readPhotoIds } from "../../redux/photoStore";
import { selectSurveys } from "../../redux/surveysSlice";
import { Cancelled } from "../../utils/progress";
import { SurveyCard } from "./SurveyCard";

function SurveyDraft() {
  const { navigate } = useNavigation();
  const surveyId = useDrafts((drafts) => drafts.find(DRAFT_KEYS.survey()));
  return (
    surveyId !== undefined && (
      <DraftNotice
        label={t`Review an unfinished survey`}
        onPress={() => navigate("SurveyForm", surveyId ? { surveyId } : {})}
      />
    )
  );
}

export function SurveysScreen({ navigation }) {
  const surveys = useSelector(selectSurveys);
  const damage = useDamageNotice();
  const { files, photoStore } = useServices();
  const dispatch = useDispatch();
  const change = useChange();
  const task = useTask();
  const [menuFor, setMenuFor] = useState(null);
  const [toDelete, setToDelete] = useState(null);
  const countToDelete = useSelector(
    (state) => toDelete && selectTally(state, toDelete.id).total,
  );

  const open = useCallback(
    (survey) => navigation.navigate("Survey", { surveyId: survey.id }),
    [navigation],
  );
  const remove = ({ id }) =>
    task.start(async (step) => {
      const photoIds = await dispatch(
        readPhotoIds([id], step(t`Deleting`)),
      ).catch((error) => {
        if (error instanceof Cancelled) throw error;
        // A survey that can't be read can still be deleted.
        return [];
      });
      change(deleteSurvey(id, photoIds), () => {
        files.clearCache();
        photoStore.sweep();
      });
    });

  const newSurvey = {
    label: t`New survey`,
    onPress: () => navigation.navigate("SurveyForm"),
  };
  const notice = damage.damage.length > 0 && <DamageNotice {...damage} />;

  return (
    <Screen
      isTab
      fixed
      title="Groundnote"
      actions={
        <BarButton
          label={t`Import`}
          icon="tray-arrow-down"
          onPress={() => navigation.navigate("Import")}
        />
      }
    >
      <TaskStatus task={task} />
      <SurveyDraft />
      {surveys.length === 0 ? (
        <BlankState
          icon="map-marker-path"
          title={t`No surveys yet`}
          text={t`Record brightness, trees and sidewalk facilities where you stand, and export them for GIS.`}
          buttons={[{ ...newSurvey, icon: "plus", look: "primary" }]}
        >
          {notice}
        </BlankState>
      ) : (
        <>
          <CardList
            items={surveys}
            header={notice}
            renderCard={(survey) => (
              <SurveyCard survey={survey} onOpen={open} onMenu={setMenuFor} />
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
              label: t`Rename`,
              icon: "pencil",
              onPress: () =>
                navigation.navigate("SurveyForm", { surveyId: menuFor.id }),
            },
            {
              label: t`Import`,
              icon: "tray-arrow-down",
              onPress: () =>
                navigation.navigate("Import", { surveyId: menuFor.id }),
            },
            {
              label: t`Delete`,
              icon: "delete",
              tone: "red",
              onPress: () => setToDelete(menuFor),
            },
          ]}
        />
      )}
      {toDelete && (
        <DeleteDialog
          title={t`Delete this survey?`}
          text={t`"${toDelete.name}" and its ${plural(countToDelete, { one: "# observation", other: "# observations" })} will be deleted.`}
          onDismiss={() => setToDelete(null)}
          onDelete={() => remove(toDelete)}
        />
      )}
    </Screen>
  );
}
