import { useEffect, useMemo, useRef, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import {
  carriedValues,
  filledTypes,
  measureValues,
  otherTypesValues,
  visitValues,
  withTypeShown,
} from "../../catalog/captureValues";
import { observationSchema, photosName } from "../../catalog/observationForm";
import { useServices } from "../../context/ServicesContext";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { selectEntry } from "../../redux/observationSelectors";
import { selectActiveTypes, selectTypesByKey } from "../../redux/typesSlice";
import { isEqual } from "../../utils/collections";
import { newId } from "../../utils/ids";

const holdName = (typeKey) => `${typeKey}__held`;

/**
 * The form for the next point, with its id and type, copied to a draft at every change.
 * `pending` is an entry, `{ id, typeKey, values }`, that has left the form but waits to be stored.
 */
export function useCaptureForm(
  surveyId,
  lastTypeKey,
  { flow, held, stage },
  firstPlace,
) {
  const { drafts, fixFeed } = useServices();
  const store = useStore();
  const types = useSelector(selectActiveTypes);
  const typesByKey = useSelector(selectTypesByKey);
  const [draftKey, habitsKey] = [
    DRAFT_KEYS.capture(surveyId),
    DRAFT_KEYS.habits(surveyId),
  ];
  const [habits] = useState(
    () => drafts.get(habitsKey) ?? { values: {}, keepAdding: false },
  );
  const [keepAdding, setKeepAdding] = useState(habits.keepAdding);
  const [id, setId] = useState(newId);
  const [typeKey, setTypeKey] = useState(
    () =>
      firstPlace?.type ??
      (types.find(({ key }) => key === lastTypeKey) ?? types[0]).key,
  );
  const [offered, setOffered] = useState(() => drafts.get(draftKey));
  // A kill can come between a save and the removal of its draft. That may show only as the survey loads.
  const isSaved = useSelector((state) =>
    Boolean(offered && selectEntry(state, surveyId, offered.id)),
  );
  if (isSaved) setOffered(undefined);
  const [pending, setPending] = useState(null);
  const beginning = useRef(null);

  const type = typesByKey[typeKey];
  const [firstValues] = useState(() => ({
    ...habits.values,
    ...(firstPlace && visitValues(type, firstPlace)),
  }));
  const form = useCheckedForm(
    firstValues,
    useMemo(() => observationSchema(type), [type]),
  );
  const { values, initialValues } = form;
  const filled = filledTypes(
    Object.values(typesByKey),
    type,
    values,
    initialValues,
  );
  const isFilled = Boolean(filled.length > 0 || pending || held);
  const draftType = filled.includes(type) ? type : (filled[0] ?? type);

  useEffect(() => {
    if (offered) return;
    if (isFilled) {
      const { fix } = fixFeed.getState();
      beginning.current ??= { begunAt: Date.now(), near: null };
      beginning.current.near ??= fix && { lat: fix.lat, lon: fix.lon };
      drafts.keep(draftKey, {
        id,
        typeKey: draftType.key,
        values: withTypeShown(values, type, draftType),
        held: held && {
          ...held,
          isUnconfirmed: held.isUnconfirmed || stage === "asking",
        },
        pending,
        ...beginning.current,
      });
    } else {
      beginning.current = null;
      drafts.drop(draftKey);
    }
  }, [
    drafts,
    fixFeed,
    draftKey,
    offered,
    isFilled,
    id,
    type,
    draftType,
    values,
    held,
    stage,
    pending,
  ]);

  useEffect(() => {
    const current = { values: measureValues(values), keepAdding };
    if (!isEqual(current, drafts.get(habitsKey) ?? habits))
      drafts.keep(habitsKey, current);
  }, [drafts, habitsKey, habits, values, keepAdding]);

  return {
    current: { id, typeKey, values },
    types,
    typesByKey,
    type,
    form,
    filled,
    isFilled,
    keepAdding,
    setKeepAdding,
    pending,
    setPending,
    offered,
    switchType(key) {
      if (form.status) return;
      // A photo that was taken before its type was chosen goes along, with its hold.
      const [from, to] = [type, typesByKey[key]].map(photosName);
      const moved = { ...values, [from]: "", [to]: values[from] };
      if (
        values[from] &&
        !values[to] &&
        filledTypes([type], type, moved, initialValues).length === 0
      ) {
        form.setValues(withTypeShown(moved, type, typesByKey[key]));
        return setTypeKey(key);
      }
      // A hold stays with the entries that it was made for. Another type's may use it, after a question.
      const isLeftBehind =
        held && !held.isUnconfirmed && !pending && filled.includes(type);
      const own = values[holdName(key)];
      form.setValues({
        ...withTypeShown(values, type, typesByKey[key]),
        ...(isLeftBehind && { [holdName(typeKey)]: held }),
        [holdName(key)]: undefined,
      });
      if (own) flow.holdAt(own);
      else if (isLeftBehind && key !== typeKey)
        flow.holdAt({ ...held, isUnconfirmed: true });
      setTypeKey(key);
    },
    continueDraft() {
      beginning.current = { begunAt: offered.begunAt, near: offered.near };
      setId(offered.id);
      setTypeKey(offered.typeKey);
      form.setValues(offered.values);
      const isStored =
        offered.pending &&
        selectEntry(store.getState(), surveyId, offered.pending.id);
      if (!isStored && typesByKey[offered.pending?.typeKey])
        setPending(offered.pending);
      if (!isStored && offered.held) flow.holdAt(offered.held);
      setOffered(undefined);
    },
    discardDraft() {
      drafts.drop(draftKey);
      setOffered(undefined);
    },
    startVisit(place) {
      const next = typesByKey[place.type];
      const given = visitValues(next, place);
      form.resetForm({ values: { ...initialValues, ...given } });
      form.setValues({ ...withTypeShown(values, type, next), ...given });
      setTypeKey(place.type);
    },
    /** Clears this type's entries for the next point, and gives the values that were carried over. */
    startNext() {
      const carried = carriedValues(types, values);
      setId(newId());
      form.resetForm({ values: carried });
      form.setValues({ ...otherTypesValues(values, type), ...carried });
      return carried;
    },
  };
}
