import { useMemo } from "react";
import { useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Strip } from "../../../components/Choices";
import { useEntry } from "../../../components/forms/useEntry";
import { createVocabularySelector } from "../../redux/vocabulary";
import { fold } from "../../utils/text";

const MOST = 5;

export function Suggestions({ name, typeKey, fieldKey }) {
  const { value, setValue } = useEntry(name);
  const vocabulary = useSelector(
    useMemo(
      () => createVocabularySelector(typeKey, fieldKey),
      [typeKey, fieldKey],
    ),
  );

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
          look="tinted"
          label={text}
          onPress={() => setValue(text)}
        />
      ))}
    </Strip>
  );
}
