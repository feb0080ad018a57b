import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  selectIsLoaded,
  selectOpenSurvey,
} from "../redux/observationSelectors";
import { closeSurvey, openSurvey } from "../redux/surveyLoading";

/** Keeps a survey open while this screen is in front. Gives `{ isLoaded, error, retry }`. */
export function useOpenSurvey(surveyId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOpen = useSelector((state) =>
    Boolean(selectOpenSurvey(state, surveyId)),
  );
  useLayoutEffect(() => {
    if (isFocused && !isOpen) dispatch(openSurvey(surveyId));
  }, [dispatch, surveyId, isFocused, isOpen]);
  return {
    isLoaded: useSelector((state) => selectIsLoaded(state, surveyId)),
    error: useSelector((state) => selectOpenSurvey(state, surveyId)?.error),
    retry: () => dispatch(closeSurvey()),
  };
}
