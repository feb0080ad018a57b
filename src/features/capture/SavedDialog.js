import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { Fact } from "../../../components/Fact";
import { Text } from "../../../components/Text";
import {
  accuracyText,
  titleOf,
} from "../../../components/wording/observations";
import { summaryOf } from "../../catalog/summary";
import { metresOrKm } from "../../language/shownNumbers";
import { selectTypesByKey } from "../../redux/typesSlice";
import { selectNextPlace } from "../../redux/viewSelectors";
import { metresBetween } from "../../utils/geometry";

/** What was just saved, and the way on: another point or, in a repeat survey, the nearest place not yet visited. */
export function SavedDialog({
  survey,
  saved,
  unsavedTypes,
  onDone,
  onAnother,
  onVisit,
}) {
  const typesByKey = useSelector(selectTypesByKey);
  const next = useSelector((state) => selectNextPlace(state, survey.id, saved));
  const type = typesByKey[saved.type];
  return (
    <Dialog
      title={
        saved.notFound
          ? t`Saved as not found`
          : t`${{ typeName: type.name }} saved`
      }
      text={[summaryOf(type, saved), `±${accuracyText(saved)}`]
        .filter(Boolean)
        .join(" · ")}
      onlyInforms
      onDismiss={onAnother}
      buttons={[
        { label: t`Done`, onPress: onDone },
        {
          label: t`Add another`,
          look: next ? "tinted" : "primary",
          onPress: onAnother,
        },
        next && {
          label: t`Next place`,
          look: "primary",
          onPress: () => onVisit(next),
        },
      ]}
    >
      {next && (
        <Fact
          label={t`Next, ${metresOrKm(metresBetween(saved, next))} away`}
          text={titleOf(typesByKey[next.type], next, survey)}
        />
      )}
      {unsavedTypes.map(({ key, name }) => (
        <Text
          key={key}
          tone="amber"
        >{t`What you entered under ${name} is kept, but not saved yet.`}</Text>
      ))}
    </Dialog>
  );
}
