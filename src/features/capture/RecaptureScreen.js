import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { accuracyText } from "../../../components/wording/observations";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { selectObservation } from "../../redux/observationSelectors";
import { recaptureObservation } from "../../redux/observationsSlice";
import { positionText } from "../../utils/geometry";
import { capturedText } from "../../utils/time";
import { FixPanel } from "./FixPanel";
import { SaveControls } from "./SaveControls";
import { useSaving } from "./useSaving";

export function RecaptureScreen({ route }) {
  const { surveyId, id } = route.params;
  const dispatch = useDispatch();
  const observation = useSelector((state) =>
    selectObservation(state, surveyId, id),
  );
  const { leave } = useLeaveGuard(false);
  const saving = useSaving({
    store: (place) => dispatch(recaptureObservation({ surveyId, id, place })),
    onSaved: () => leave(),
  });

  return (
    <Screen
      title="Re-capture location"
      footer={
        <SaveControls saving={saving} label="Replace location">
          <Button label="Cancel" onPress={leave} />
        </SaveControls>
      }
    >
      <FixPanel
        averager={saving.averager}
        from={observation}
        fromName="the stored point"
      />
      <Card title="Replace the stored location?">
        <Text tone="muted">
          The position, accuracy and time below will be replaced by where you
          stand now, and the observation goes back to unverified.
        </Text>
        <Fact label="Position" text={positionText(observation)} mono />
        <Fact label="Accuracy" text={accuracyText(observation)} />
        <Fact label="Captured" text={capturedText(observation)} />
      </Card>
    </Screen>
  );
}
