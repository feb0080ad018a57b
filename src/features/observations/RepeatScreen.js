import { t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useMemo, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { Card } from "../../../components/Card";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { SaveBar } from "../../../components/forms/SaveBar";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { useUnfinishedWork } from "../../../components/UnfinishedWork";
import { placeIdOf } from "../../catalog/places";
import { surveySchema } from "../../catalog/survey";
import { useTask } from "../../hooks/useTask";
import { grouped } from "../../language/shownNumbers";
import { dayText } from "../../language/shownTimes";
import {
  selectIsLoaded,
  selectObservations,
} from "../../redux/observationSelectors";
import { repeatSurvey } from "../../redux/repeating";
import { openSurvey } from "../../redux/surveyLoading";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectShown, selectUnvisited } from "../../redux/viewSelectors";
import { viewReset } from "../../redux/viewSlice";
import { isInArea } from "../../utils/geometry";
import { newId } from "../../utils/ids";
import { withLoadedSurvey } from "./SurveyLoading";

const Waiting = withLoadedSurvey(() => null);

/** Names a repeat of a survey, and chooses its places. `area` is what the map was showing, if it was. */
export function RepeatScreen(props) {
  const isLoaded = useSelector((state) =>
    selectIsLoaded(state, props.route.params.surveyId),
  );
  const [wasLoaded, setWasLoaded] = useState(isLoaded);
  if (isLoaded && !wasLoaded) setWasLoaded(true);
  return wasLoaded ? <RepeatForm {...props} /> : <Waiting {...props} />;
}

function RepeatForm({ navigation, route }) {
  const { surveyId, area } = route.params;
  const store = useStore();
  const task = useTask();
  // As the screen opened: making the repeat closes this survey.
  const [{ survey, scopes }] = useState(() => {
    const state = store.getState();
    const all = selectUnvisited(state, surveyId).concat(
      selectObservations(state, surveyId),
    );
    const shown = selectShown(state, surveyId);
    const inArea = area
      ? shown.filter((point) => isInArea(point, area))
      : shown;
    return {
      survey: selectSurvey(state, surveyId),
      scopes: [
        { label: t`All`, chosen: all },
        shown.length < all.length && { label: t`The filter`, chosen: shown },
        inArea.length < shown.length && {
          label: t`The map’s area`,
          chosen: inArea,
        },
      ].filter(Boolean),
    };
  });
  const [scope, setScope] = useState(scopes.length - 1);
  const { chosen } = scopes[scope];
  const options = useMemo(
    () =>
      scopes.map((each, key) => ({
        key,
        label: each.label,
        count: grouped(new Set(each.chosen.map(placeIdOf)).size),
      })),
    [scopes],
  );
  const [name] = useState(
    () =>
      `${[...survey.name.replace(/, \d.*\d{4}$/, "")].slice(0, 60).join("")}, ${dayText(new Date())}`,
  );
  const form = useCheckedForm({ name }, surveySchema);
  useUnfinishedWork(form.dirty);

  const start = () =>
    task.start(async (step) => {
      const id = newId();
      await store.dispatch(openSurvey(surveyId));
      await store.dispatch(
        repeatSurvey(
          { surveyId, id, name: form.values.name.trim(), chosen },
          step(t`Making the survey`),
        ),
      );
      store.dispatch(viewReset());
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: "Survey", params: { surveyId: id } },
        ],
      });
    });

  return (
    <Screen
      title={t`Repeat this survey`}
      subtitle={survey.name}
      footer={
        <>
          <TaskStatus task={task} />
          <SaveBar
            label={t`Start`}
            reason={
              form.firstError ??
              (chosen.length === 0 ? t`There is no place to visit` : undefined)
            }
            onPress={start}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <Card>
          <Text tone="muted">{t`A new survey lists these places to visit again, and shows what has changed. This one stays as it is.`}</Text>
          <TypedEntry name="name" label={t`Name`} />
          <LabelledChoices
            label={t`Places to visit`}
            options={options}
            value={scope}
            onChange={setScope}
          />
        </Card>
      </FormikProvider>
    </Screen>
  );
}
