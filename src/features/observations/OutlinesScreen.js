import { plural, t } from "@lingui/core/macro";
import { useDispatch, useSelector } from "react-redux";

import { BlankState } from "../../../components/BlankState";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { RemovableRow } from "../../../components/RemovableRow";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import {
  cornersIn,
  MAX_OUTLINE_CORNERS,
  outlinesOf,
} from "../../catalog/outline";
import { useServices } from "../../context/ServicesContext";
import { readOutlines } from "../../formats/readers/outlines";
import { checkSize } from "../../formats/streams";
import { useChange } from "../../hooks/useChange";
import { useTask } from "../../hooks/useTask";
import { outlinesChanged, selectSurvey } from "../../redux/surveysSlice";
import { groupBy } from "../../utils/collections";

export function OutlinesScreen({ route }) {
  const { surveyId } = route.params;
  const { files } = useServices();
  const dispatch = useDispatch();
  const change = useChange();
  const task = useTask();
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const byFile = [...groupBy(outlinesOf(survey), ({ file }) => file)];

  const add = () =>
    task.start(async (step) => {
      const [picked] = await files.pick({ multiple: false });
      if (!picked) return;
      checkSize(picked);
      const progress = step(t`Reading ${picked.name}`);
      const outlines = await readOutlines(
        await files.open(picked),
        MAX_OUTLINE_CORNERS - cornersIn(outlinesOf(survey)),
        progress,
      );
      dispatch(outlinesChanged({ surveyId, outlines }));
    });

  return (
    <Screen
      title={t`Outlines`}
      subtitle={survey.name}
      fixed={byFile.length === 0}
      footer={
        <>
          <TaskStatus task={task} />
          <Button
            label={t`Add outlines`}
            icon="plus"
            look="primary"
            onPress={add}
          />
        </>
      }
    >
      {byFile.length === 0 ? (
        <BlankState
          icon="vector-polygon"
          title={t`No outlines yet`}
          text={t`Show your study area, transects or streets on the map, from a GeoJSON or KML file.`}
        />
      ) : (
        <Card>
          {byFile.map(([name, outlines]) => (
            <RemovableRow
              key={name}
              name={name}
              text={`${plural(outlines.length, { one: "# outline", other: "# outlines" })} · ${outlines
                .slice(0, 5)
                .map((outline) => outline.name)
                .join(", ")}`}
              onRemove={() =>
                change(
                  outlinesChanged({
                    surveyId,
                    outlines: outlines.map(({ id }) => ({ id })),
                  }),
                )
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
