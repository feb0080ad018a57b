import { t } from "@lingui/core/macro";
import { useDispatch, useSelector } from "react-redux";

import { BlankState } from "../../../components/BlankState";
import { CardList } from "../../../components/CardList";
import { DamageNotice } from "../../../components/DamageNotice";
import { concernText } from "../../../components/wording/observations";
import { storedCount } from "../../catalog/tally";
import { useDamageNotice } from "../../hooks/useDamageNotice";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { selectFirstRows } from "../../redux/firstRows";
import { selectConcernsOf, selectRows } from "../../redux/viewSelectors";
import { NO_FILTERS, selectView, viewChanged } from "../../redux/viewSlice";
import { ObservationCard } from "./ObservationCard";
import { SurveyLoading } from "./SurveyLoading";

/** A survey's rows, or why there are none. */
export function SurveyList({
  surveyId,
  tally,
  listsPlaces,
  loading,
  selection,
  onOpen,
}) {
  const dispatch = useDispatch();
  const view = useSelector(selectView);
  const damage = useDamageNotice(surveyId);
  const notice = damage.damage.length > 0 && <DamageNotice {...damage} />;
  const rows = useFocusedSelector(
    (state) => selectRows(state, surveyId) ?? selectFirstRows(state, surveyId),
  );

  const concernsOf = useFocusedSelector((state) =>
    selectConcernsOf(state, surveyId),
  );

  if (
    storedCount(tally) === 0 ||
    (tally.total === 0 && rows?.length === 0 && !view.search)
  ) {
    return notice ? (
      <BlankState icon="database-alert" title={t`No observations to show`}>
        {notice}
      </BlankState>
    ) : (
      <BlankState
        icon="map-marker-plus"
        title={t`No observations yet`}
        text={t`Stand at your first point and press Add.`}
      />
    );
  }
  const progress = <SurveyLoading surveyId={surveyId} {...loading} />;
  if (!rows) return progress;
  if (rows.length === 0) {
    const clear = {
      label: t`Clear filters`,
      onPress: () => dispatch(viewChanged(NO_FILTERS)),
    };
    return (
      <BlankState
        icon="filter-off"
        title={t`No matches`}
        text={t`No observation passes these filters.`}
        buttons={[clear]}
      />
    );
  }
  return (
    <CardList
      items={rows}
      header={notice}
      footer={!loading.isLoaded && progress}
      order={[
        view.type,
        view.status,
        view.needsLook,
        view.search,
        view.sort,
        view.group?.key,
        // After a visit, the nearest place is wanted.
        listsPlaces && tally.total,
      ].join()}
      renderCard={(observation) => (
        <ObservationCard
          surveyId={surveyId}
          observation={observation}
          origin={view.isOriginLive && view.origin}
          concerns={
            concernsOf?.(observation).map(concernText).join(", ") || undefined
          }
          isSelected={selection.ids?.has(observation.id)}
          onPress={selection.ids ? selection.toggle : onOpen}
          onHold={selection.toggle}
        />
      )}
    />
  );
}
