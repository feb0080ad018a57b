import { t } from "@lingui/core/macro";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { accuracyText } from "../../../components/wording/observations";
import { metresOrKm } from "../../language/shownNumbers";
import { capturedText } from "../../language/shownTimes";
import { positionText } from "../../utils/geometry";

const QUESTIONS = {
  poor: ({ isHolding }, { cancel, confirm }) => ({
    title: t`Accuracy is poor`,
    text: t`Open sky and a few seconds standing still usually give a better fix.`,
    buttons: [
      { label: t`Wait for a better fix`, look: "primary", onPress: cancel },
      {
        label: isHolding ? t`Hold anyway` : t`Save anyway`,
        look: "tintedDanger",
        onPress: confirm,
      },
    ],
  }),
  jumped: ({ distance }, { cancel, confirm }) => ({
    title: t`Are you still at the point?`,
    text: t`The new fix is ${metresOrKm(distance)} from the last one.`,
    buttons: [
      { label: t`I have moved`, onPress: cancel },
      { label: t`I am at the point`, look: "primary", onPress: confirm },
    ],
  }),
  elsewhere: ({ distance }, { cancel, confirm }) => ({
    title: t`Is this the right place?`,
    text: t`It was last recorded ${metresOrKm(distance)} from here.`,
    buttons: [
      { label: t`Look again`, look: "primary", onPress: cancel },
      { label: t`Save anyway`, look: "tintedDanger", onPress: confirm },
    ],
  }),
  away: ({ distance }, { release, confirm }) => ({
    title: t`Save at the held position?`,
    text:
      distance === null
        ? t`You may have moved since it was taken.`
        : t`It is ${metresOrKm(distance)} from where you are now.`,
    buttons: [
      { label: t`Release it`, onPress: () => release("cancelled") },
      { label: t`Save there`, look: "primary", onPress: confirm },
    ],
  }),
};

export function PlaceQuestion({ saving: { flow, question, held } }) {
  return (
    <Dialog
      {...QUESTIONS[question.code](question, flow)}
      onDismiss={flow.cancel}
    >
      <Fact label={t`Accuracy`} text={accuracyText(held)} />
      <Fact label={t`Position`} text={positionText(held)} mono />
      <Fact label={t`Time`} text={capturedText(held, { exact: true })} />
    </Dialog>
  );
}
