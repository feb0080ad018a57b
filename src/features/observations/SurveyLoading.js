import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { BlankState } from "../../../components/BlankState";
import { Screen } from "../../../components/Screen";
import { Progress, WhenSlow } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { useOpenSurvey } from "../../hooks/useOpenSurvey";
import {
  selectObservation,
  selectOpenSurvey,
} from "../../redux/observationSelectors";
import { selectSurvey } from "../../redux/surveysSlice";

const useShareLoaded = (surveyId) =>
  useSelector((state) => selectOpenSurvey(state, surveyId)?.progress ?? 0);

/** Stands in a footer whose buttons need the whole survey. */
export function LoadingBar({ surveyId }) {
  return (
    <>
      <Text kind="small" tone="muted">{t`Opening the survey`}</Text>
      <Progress label={t`Opening the survey`} done={useShareLoaded(surveyId)} />
    </>
  );
}

/** Stands where a survey's observations will be. */
export function SurveyLoading({ surveyId, error, retry }) {
  const done = useShareLoaded(surveyId);
  if (error) {
    return (
      <BlankState
        icon="database-alert"
        title={t`This survey could not be read`}
        text={t`Nothing has been changed or removed. Retry, or restart the phone.`}
        buttons={[
          { label: t`Retry`, icon: "refresh", look: "primary", onPress: retry },
        ]}
      />
    );
  }
  return (
    <WhenSlow>
      <BlankState
        icon="map-marker-multiple"
        title={t`Opening the survey`}
        text={t`${Math.floor(done * 100)}% done`}
      >
        <Progress label={t`Opening the survey`} done={done} />
      </BlankState>
    </WhenSlow>
  );
}

/** For a screen that needs all the observations of its route's survey. */
export const withLoadedSurvey = (Content) =>
  function LoadedSurvey(props) {
    const { surveyId, id } = props.route.params;
    const loading = useOpenSurvey(surveyId);
    const name = useSelector((state) => selectSurvey(state, surveyId)?.name);
    const isGone = useSelector(
      (state) => Boolean(id) && !selectObservation(state, surveyId, id),
    );
    if (loading.isLoaded && !isGone) return <Content {...props} />;
    return (
      <Screen fixed title={name}>
        {loading.isLoaded ? (
          <BlankState
            icon="delete-outline"
            title={t`Deleted`}
            text={t`This observation is no longer in the survey.`}
          />
        ) : (
          <SurveyLoading surveyId={surveyId} {...loading} />
        )}
      </Screen>
    );
  };
