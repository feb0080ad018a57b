import { useEffect, useMemo, useRef, useState } from "react";
import { useSelector } from "react-redux";

import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import {
  carriedValues,
  observationSchema,
} from "../../catalog/observationForm";
import { useServices } from "../../context/ServicesContext";
import { selectActiveTypes, selectTypesByKey } from "../../redux/typesSlice";
import { newId } from "../../utils/ids";

/** The form for the next point, with its id and type, copied to a draft at every change. */
export function useCaptureForm(surveyId, lastTypeKey) {
  const { drafts, fixFeed } = useServices();
  const types = useSelector(selectActiveTypes);
  const typesByKey = useSelector(selectTypesByKey);
  const [id, setId] = useState(newId);
  const [typeKey, setTypeKey] = useState(
    () => (types.find(({ key }) => key === lastTypeKey) ?? types[0]).key,
  );
  const [offered, setOffered] = useState(
    () => typesByKey[drafts.get(surveyId)?.typeKey] && drafts.get(surveyId),
  );
  const beginning = useRef(null);

  const type = typesByKey[typeKey];
  const schema = useMemo(() => observationSchema(type), [type]);
  const form = useCheckedForm({}, schema);
  const { values, initialValues } = form;
  const isFilled = Object.entries(values).some(
    ([name, entry]) => entry !== "" && entry !== initialValues[name],
  );

  useEffect(() => {
    if (offered) return;
    if (isFilled) {
      const { fix } = fixFeed.getState();
      beginning.current ??= { begunAt: Date.now(), near: null };
      beginning.current.near ??= fix && { lat: fix.lat, lon: fix.lon };
      drafts.keep(surveyId, { id, typeKey, values, ...beginning.current });
    } else {
      beginning.current = null;
      drafts.drop(surveyId);
    }
  }, [drafts, fixFeed, surveyId, offered, isFilled, id, typeKey, values]);

  function discardDraft() {
    drafts.drop(surveyId);
    setOffered(undefined);
  }

  function continueDraft() {
    beginning.current = { begunAt: offered.begunAt, near: offered.near };
    setId(offered.id);
    setTypeKey(offered.typeKey);
    form.setValues(offered.values);
    setOffered(undefined);
  }

  /** Clears the form after a save, and gives the values that were carried over. */
  function startNext() {
    const carried = carriedValues(types, values);
    drafts.drop(surveyId);
    setId(newId());
    form.resetForm({ values: carried });
    return carried;
  }

  return {
    id,
    types,
    type,
    setTypeKey,
    form,
    isFilled,
    offered,
    continueDraft,
    discardDraft,
    startNext,
  };
}
