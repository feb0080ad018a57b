import { useRoute } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Strip } from "../../../components/Choices";
import { useEntry } from "../../../components/forms/useEntry";
import { selectLastAdded } from "../../redux/observationSelectors";
import { readVocabulary } from "../../redux/vocabulary";
import { sortedBy } from "../../utils/collections";
import { createProgress } from "../../utils/progress";
import { fold } from "../../utils/text";

const MOST = 5;

/** `{ text, folded }` for what has lately been recorded in a field, most used first. */
function useVocabulary(typeKey, fieldKey) {
  const dispatch = useDispatch();
  const { surveyId } = useRoute().params;
  const last = useSelector((state) => selectLastAdded(state, surveyId));
  const [found, setFound] = useState({ counts: new Map(), last });
  // Storage is read once. What is saved from then on is counted as it comes.
  if (found.last !== last) {
    const text = last?.type === typeKey && last.attributes[fieldKey];
    setFound({
      last,
      counts: text
        ? new Map(found.counts).set(text, (found.counts.get(text) ?? 0) + 1)
        : found.counts,
    });
  }

  useEffect(() => {
    const controller = new AbortController();
    const read = () =>
      dispatch(
        readVocabulary(surveyId, typeKey, fieldKey, createProgress(controller)),
      ).then(
        (counts) => setFound((old) => ({ ...old, counts })),
        // The form works without suggestions.
        () => {},
      );
    const timer = setTimeout(read, 50);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, surveyId, typeKey, fieldKey]);

  return useMemo(
    () =>
      sortedBy([...found.counts], ([, count]) => -count).map(([text]) => ({
        text,
        folded: fold(text),
      })),
    [found.counts],
  );
}

export function Suggestions({ name, typeKey, fieldKey }) {
  const { value, setValue } = useEntry(name);
  const vocabulary = useVocabulary(typeKey, fieldKey);
  const typed = fold(value.trim());
  const offers = [];
  for (const { text, folded } of vocabulary) {
    if (text !== value && folded.includes(typed) && offers.push(text) === MOST)
      break;
  }
  if (offers.length === 0) return null;

  return (
    <Strip>
      {offers.map((text) => (
        <Button
          key={text}

          label={text}
          onPress={() => setValue(text)}
        />
      ))}
    </Strip>
  );
}
