import { plural, t } from "@lingui/core/macro";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { AddButton } from "../../../components/AddButton";
import { BarButton } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { useOpenSurvey } from "../../hooks/useOpenSurvey";
import { grouped } from "../../language/shownNumbers";
import { areaInView } from "../../map/camera";
import { selectTally } from "../../redux/observationSelectors";
import { selectSurvey } from "../../redux/surveysSlice";
import {
  selectListed,
  selectListsPlaces,
  selectPlaceCount,
  selectToVisitCount,
} from "../../redux/viewSelectors";
import { selectView, viewChanged, viewReset } from "../../redux/viewSlice";
import { NearestOrigin } from "./NearestOrigin";
import { SelectionBar } from "./SelectionBar";
import { SurveyDrafts } from "./SurveyDrafts";
import { SurveyList } from "./SurveyList";
import { LoadingBar, SurveyLoading } from "./SurveyLoading";
import { SurveyMap } from "./SurveyMap";
import { SurveyMenu } from "./SurveyMenu";
import { useMapState } from "./useMapState";
import { useSelection } from "./useSelection";
import { ViewControls } from "./ViewControls";

export function SurveyScreen({ navigation, route }) {
  const { surveyId } = route.params;
  const dispatch = useDispatch();
  const loading = useOpenSurvey(surveyId);

  const view = useSelector(selectView);
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const tally = useFocusedSelector((state) => selectTally(state, surveyId));

  const listed = useFocusedSelector((state) => selectListed(state, surveyId));

  const listsPlaces = useFocusedSelector((state) =>
    selectListsPlaces(state, surveyId),
  );
  const placeCount = useFocusedSelector((state) =>
    selectPlaceCount(state, surveyId),
  );
  const toVisit = useFocusedSelector((state) =>
    selectToVisitCount(state, surveyId),
  );

  const selection = useSelection(listed);
  const [mode, setMode] = useState("list");
  const map = useMapState();

  useEffect(() => () => void dispatch(viewReset()), [dispatch]);

  const goTo = (screen) => () => navigation.navigate(screen, { surveyId });
  const open = useCallback(
    ({ id, isEarlier, placeId }) =>
      isEarlier
        ? navigation.navigate("Capture", { surveyId, placeId })
        : navigation.navigate("Observation", { surveyId, id }),
    [navigation, surveyId],
  );
  const addButton = !selection.ids && (
    <AddButton label={t`Add`} onPress={goTo("Capture")} />
  );

  function startSelecting() {
    setMode("list");
    dispatch(viewChanged({ listsPlaces: false }));
    selection.selectNone();
  }

  function repeat() {
    const { camera, size } = map.shown.get() ?? {};
    navigation.navigate("Repeat", {
      surveyId,
      area: mode === "map" && camera && areaInView(camera, size),
    });
  }

  function subtitle() {
    if (toVisit === null) return t`Opening the survey`;
    if (listed?.length < tally.total)
      return t`${grouped(listed.length)} of ${grouped(tally.total)} shown`;
    return placeCount > 0
      ? t`${grouped(placeCount - toVisit)} of ${grouped(placeCount)} visited`
      : plural(tally.total, { one: "# observation", other: "# observations" });
  }

  return (
    <Screen
      fixed
      title={survey.name}
      subtitle={subtitle()}
      actions={
        <>
          <BarButton
            label={t`Export`}
            icon="export-variant"
            onPress={goTo("Export")}
          />
          <SurveyMenu
            survey={survey}
            isEmpty={tally.total === 0}
            goTo={goTo}
            onSelect={startSelecting}
            onRepeat={tally.total > 0 && repeat}
          />
        </>
      }
      pinned={
        <ViewControls
          {...{ tally, toVisit, listsPlaces }}
          mode={mode}
          onMode={setMode}
        />
      }
      footer={
        selection.ids &&
        (listed ? (
          <SelectionBar
            surveyId={surveyId}
            selection={selection}
            listedCount={listed.length}
          />
        ) : (
          <LoadingBar surveyId={surveyId} />
        ))
      }
    >
      <SurveyDrafts surveyId={surveyId} />
      {(view.sort === "nearest" || listsPlaces) && mode === "list" && (
        <NearestOrigin />
      )}
      {mode === "map" && listed ? (
        <SurveyMap
          surveyId={surveyId}
          map={map}
          ticked={selection.shown}
          onOpen={selection.ids ? selection.toggle : open}
        >
          {addButton}
        </SurveyMap>
      ) : (
        <>
          {mode === "map" ? (
            <SurveyLoading surveyId={surveyId} {...loading} />
          ) : (
            <SurveyList
              {...{ surveyId, tally, listsPlaces, loading, selection }}
              onOpen={open}
            />
          )}
          {addButton}
        </>
      )}
    </Screen>
  );
}
