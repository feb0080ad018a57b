import { t } from "@lingui/core/macro";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { accuracyText } from "../../../components/wording/observations";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { capturedText } from "../../language/shownTimes";
import { recaptureObservation } from "../../redux/observationChanges";
import { selectObservation } from "../../redux/observationSelectors";
import { positionText } from "../../utils/geometry";
import { FixPanel } from "./FixPanel";
import { SaveControls } from "./SaveControls";
import { useSaving } from "./useSaving";

const distanceText = (distance) => t`${distance} from the stored point`;

export function RecaptureScreen({ route }) {
  const { surveyId, id } = route.params;
  const dispatch = useDispatch();
  const observation = useSelector((state) =>
    selectObservation(state, surveyId, id),
  );
  const { leave } = useLeaveGuard(false);
  const saving = useSaving();
  const save = () =>
    saving.save({
      store: (place) => dispatch(recaptureObservation({ surveyId, id, place })),
      onSaved: () => leave(),
    });

  return (
    <Screen
      title={t`Re-capture location`}
      footer={
        <SaveControls saving={saving} label={t`Replace location`} onSave={save}>
          <Button label={t`Cancel`} onPress={leave} />
        </SaveControls>
      }
    >
      <FixPanel
        flow={saving.flow}
        from={observation}
        distanceText={distanceText}
      />
      <Card title={t`Replace the stored location?`}>
        <Text tone="muted">{t`The position, accuracy and time below will be replaced by those above, and the observation goes back to unverified.`}</Text>
        <Fact label={t`Position`} text={positionText(observation)} mono />
        <Fact label={t`Accuracy`} text={accuracyText(observation)} />
        <Fact label={t`Captured`} text={capturedText(observation)} />
      </Card>
    </Screen>
  );
}
