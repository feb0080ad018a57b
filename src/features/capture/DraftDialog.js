import { t } from "@lingui/core/macro";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { useSelector } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { WhenSlow } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { titleOf } from "../../../components/wording/observations";
import {
  carriedValues,
  filledTypes,
  visitIn,
  withTypeShown,
} from "../../catalog/captureValues";
import { enteredRows } from "../../catalog/formInputs";
import { photoIdsIn } from "../../catalog/observationForm";
import { useFixFeed } from "../../hooks/useFixFeed";
import { grouped, metresOrKm } from "../../language/shownNumbers";
import {
  selectOpenSurvey,
  selectPlace,
} from "../../redux/observationSelectors";
import { selectTypesByKey } from "../../redux/typesSlice";
import { metresBetween } from "../../utils/geometry";

/** `wanted` is the place that the user has just tapped, if any. */
export function DraftDialog({
  survey,
  draft,
  wanted,
  onContinue,
  onDiscard,
  onDismiss,
}) {
  const typesByKey = useSelector(selectTypesByKey);
  const shown = typesByKey[draft.typeKey];
  const place = useSelector((state) =>
    selectPlace(state, survey.id, visitIn(shown, draft.values)?.placeId),
  );
  // Until it ends, there is no telling whether the draft was saved after all.
  const isLoading = useSelector((state) => {
    const { isLoaded, error } = selectOpenSurvey(state, survey.id) ?? {};
    return !isLoaded && !error;
  });
  const isElsewhere = wanted && wanted !== place;
  const types = Object.values(typesByKey);
  const others = filledTypes(
    types,
    shown,
    draft.values,
    carriedValues(types, draft.values),
  )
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
  const unknown = near ? t`Waiting for a fix` : t`Not known`;
  return (
    <Dialog
      title={t`Unfinished observation`}
      text={
        draft.held
          ? t`Its position was held, and stays held if you continue.`
          : t`If you continue, it is saved where you stand when you press Save.`
      }
      onDismiss={onDismiss}
      buttons={[
        { label: t`Discard`, look: "tintedDanger", onPress: onDiscard },
        {
          label: isElsewhere ? t`Finish that first` : t`Continue`,
          look: "primary",
          disabled: isLoading,
          onPress: onContinue,
        },
      ]}
    >
      {isLoading && (
        <WhenSlow>
          <Text tone="muted">{t`Opening the survey`}</Text>
        </WhenSlow>
      )}
      {isElsewhere && (
        <Text tone="amber">{t`It is not for the place that you just chose.`}</Text>
      )}
      {place && <Fact label={t`Place`} text={titleOf(shown, place, survey)} />}
      <Fact label={t`Type`} text={typesByKey[draft.typeKey].name} />
      {rows.map((row, index) => (
        <Fact key={index} {...row} />
      ))}
      {photoIdsIn(draft.values).length > 0 && (
        <Fact
          label={t`Photos`}
          text={grouped(photoIdsIn(draft.values).length)}
        />
      )}
      <Fact
        label={t`Begun`}
        text={formatDistanceToNowStrict(draft.begunAt, { addSuffix: true })}
      />
      <Fact
        label={t`Where`}
        text={
          fix && near
            ? t`${metresOrKm(metresBetween(fix, near))} from here`
            : unknown
        }
      />
    </Dialog>
  );
}
