import { plural, t } from "@lingui/core/macro";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { usePalette } from "../../../components/theme";
import { outlinesOf } from "../../catalog/outline";
import { useBaseMap } from "../../hooks/useBaseMap";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import {
  selectObservations,
  selectPlaces,
} from "../../redux/observationSelectors";
import { selectSurvey } from "../../redux/surveysSlice";
import {
  selectGroupings,
  selectShown,
  selectSurveyTypes,
} from "../../redux/viewSelectors";
import { selectView } from "../../redux/viewSlice";
import { colourByGrouping, colourByType, withPlaces } from "./pinColouring";

/** What a survey's map draws, as PinMap's props. */
export function useSurveyMarks(surveyId) {
  const palette = usePalette();
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const all = useFocusedSelector((state) =>
    selectObservations(state, surveyId),
  );
  const points = useFocusedSelector((state) => selectShown(state, surveyId));
  const types = useFocusedSelector((state) =>
    selectSurveyTypes(state, surveyId),
  );
  const grouping = useFocusedSelector((state) =>
    selectGroupings(state, surveyId).find(
      ({ key }) => key === selectView(state).colourBy,
    ),
  );
  const byType = useMemo(() => colourByType(types, palette), [types, palette]);
  const byGrouping = useMemo(
    () => grouping && all && colourByGrouping(grouping, all, palette),
    [grouping, all, palette],
  );
  const isRepeat = useFocusedSelector(
    (state) => selectPlaces(state, surveyId).size > 0,
  );
  const plain = byGrouping ?? byType;
  const colouring = useMemo(
    () => (isRepeat ? withPlaces(plain, palette) : plain),
    [isRepeat, plain, palette],
  );
  return {
    label: t`Map of ${plural(points?.length ?? 0, { one: "# point", other: "# points" })}`,
    points: points ?? [],
    colouring,
    outlines: outlinesOf(survey),
    baseMap: useBaseMap(),
  };
}
