import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { accuracyText } from "../../../components/wording/observations";
import { positionText } from "../../utils/geometry";
import { metresOrKm } from "../../utils/numbers";
import { capturedText } from "../../utils/time";

const QUESTIONS = {
  poor: ({ isHolding }, { cancel, confirm }) => ({
    title: "Accuracy is poor",
    text: "Open sky and a few seconds standing still usually give a better fix.",
    buttons: [
      { label: "Wait for a better fix", look: "primary", onPress: cancel },
      {
        label: isHolding ? "Hold anyway" : "Save anyway",
        look: "tintedDanger",
        onPress: confirm,
      },
    ],
  }),
  jumped: ({ distance }, { cancel, confirm }) => ({
    title: "Are you still at the point?",
    text: `The new fix is ${metresOrKm(distance)} from the last one.`,
    buttons: [
      { label: "I have moved", onPress: cancel },
      { label: "I am at the point", look: "primary", onPress: confirm },
    ],
  }),
  elsewhere: ({ distance }, { cancel, confirm }) => ({
    title: "Is this the right place?",
    text: `It was last recorded ${metresOrKm(distance)} from here.`,
    buttons: [
      { label: "Look again", look: "primary", onPress: cancel },
      { label: "Save anyway", look: "tintedDanger", onPress: confirm },
    ],
  }),
  away: ({ distance }, { release, confirm }) => ({
    title: "Save at the held position?",
    text:
      distance === null
        ? "You may have moved since it was taken."
        : `It is ${metresOrKm(distance)} from where you are now.`,
    buttons: [
      { label: "Release it", onPress: () => release("cancelled") },
      { label: "Save there", look: "primary", onPress: confirm },
    ],
  }),
};

export function PlaceQuestion({ saving: { flow, question, held } }) {
  return (
    <Dialog
      {...QUESTIONS[question.code](question, flow)}
      onDismiss={flow.cancel}
    >
      <Fact label="Accuracy" text={accuracyText(held)} />
      <Fact label="Position" text={positionText(held)} mono />
      <Fact label="Time" text={capturedText(held, { exact: true })} />
    </Dialog>
  );
}
