import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { useSelector } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import {
  enteredRows,
  photoIdsIn,
  withTypeShown,
} from "../../catalog/observationForm";
import { useFixFeed } from "../../hooks/useFixFeed";
import { selectTypesByKey } from "../../redux/typesSlice";
import { metresBetween } from "../../utils/geometry";
import { grouped, metresOrKm } from "../../utils/numbers";

export function DraftDialog({ draft, onContinue, onDiscard, onDismiss }) {
  const typesByKey = useSelector(selectTypesByKey);
  const shown = typesByKey[draft.typeKey];
  const others = Object.values(typesByKey)
    .filter((type) => type !== shown)
    .map((type) => ({
      typeKey: type.key,
      values: withTypeShown(draft.values, shown, type),
    }));
  const rows = [draft.pending, draft, ...others].flatMap((entry) =>
    typesByKey[entry?.typeKey]
      ? enteredRows(typesByKey[entry.typeKey], entry.values)
      : [],
  );
  const near = draft.held ?? draft.near;
  const fix = useFixFeed("fix");
  const unknown = near ? "Waiting for a fix" : "Not known";
  return (
    <Dialog
      title="Unfinished observation"
      text={
        draft.held
          ? "Its position was held, and stays held if you continue."
          : "If you continue, it is saved where you stand when you press Save."
      }
      onDismiss={onDismiss}
      buttons={[
        { label: "Discard", look: "dangerOutline", onPress: onDiscard },
        { label: "Continue", look: "primary", onPress: onContinue },
      ]}
    >
      <Fact label="Type" text={typesByKey[draft.typeKey].name} />
      {rows.map((row, index) => (
        <Fact key={index} {...row} />
      ))}
      {photoIdsIn(draft.values).length > 0 && (
        <Fact label="Photos" text={grouped(photoIdsIn(draft.values).length)} />
      )}
      <Fact
        label="Begun"
        text={formatDistanceToNowStrict(draft.begunAt, { addSuffix: true })}
      />
      <Fact
        label="Where"
        text={
          fix && near
            ? `${metresOrKm(metresBetween(fix, near))} from here`
            : unknown
        }
      />
    </Dialog>
  );
}
