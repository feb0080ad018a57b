import { forEachChangedPage, observationsOf } from "../storage/pages";
import { fold } from "../utils/text";

/**
 * Makes a selector of what this phone has recorded in one text field, most used
 * first. It recounts only the pages that changed, so a save stays quick.
 */
export function createVocabularySelector(typeKey, fieldKey) {
  const entries = new Map();
  let counted = {};
  let ranked = [];

  function count(page, step) {
    for (const observation of page ? observationsOf(page) : []) {
      const text =
        observation.type === typeKey && observation.attributes[fieldKey];
      if (!text) continue;
      if (!entries.has(text))
        entries.set(text, { text, folded: fold(text), uses: 0 });
      entries.get(text).uses += step;
    }
  }

  return ({ observations }) => {
    if (observations === counted) return ranked;
    forEachChangedPage(
      counted,
      observations,
      (_sessionId, _number, before, after) => {
        count(before, -1);
        count(after, 1);
      },
    );
    counted = observations;
    ranked = [...entries.values()]
      .filter((entry) => entry.uses > 0)
      .sort((a, b) => b.uses - a.uses);
    return ranked;
  };
}
