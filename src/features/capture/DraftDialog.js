import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { useSelector } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { useFixFeed } from "../../hooks/useFixFeed";
import { selectTypesByKey } from "../../redux/typesSlice";
import { metresBetween } from "../../utils/geometry";
import { metresOrKm } from "../../utils/numbers";

export function DraftDialog({ draft, onContinue, onDiscard, onDismiss }) {
  const type = useSelector(selectTypesByKey)[draft.typeKey];
  const fix = useFixFeed("fix");
  const unknown = draft.near ? "Waiting for a fix" : "Not known";
  return (
    <Dialog
      guarded
      title="Unfinished observation"
      text="If you continue, it is saved where you stand when you press Save."
      onDismiss={onDismiss}
      buttons={[
        { label: "Discard", look: "dangerOutline", onPress: onDiscard },
        { label: "Continue", look: "primary", onPress: onContinue },
      ]}
    >
      <Fact label="Type" text={type.name} />
      <Fact
        label="Begun"
        text={formatDistanceToNowStrict(draft.begunAt, { addSuffix: true })}
      />
      <Fact
        label="Where"
        text={
          fix && draft.near
            ? `${metresOrKm(metresBetween(fix, draft.near))} from here`
            : unknown
        }
      />
    </Dialog>
  );
}
