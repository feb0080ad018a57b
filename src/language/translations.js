import { i18n } from "@lingui/core";

import { groupBy } from "../utils/collections";
import { weakMemo } from "../utils/memo";
import { fold } from "../utils/text";
import { LANGUAGES } from "./languages";

const plainText = (message) => (message?.length === 1 ? message[0] : message);
const idsByText = weakMemo((messages) =>
  groupBy(Object.keys(messages), (id) => plainText(messages[id])),
);

/** One of the app's own words as each of its languages has it. Any other text gives an empty list. */
export const inEveryLanguage = (text) =>
  (idsByText(i18n.messages).get(text) ?? []).flatMap((id) =>
    Object.values(LANGUAGES).map(({ messages }) => plainText(messages()[id])),
  );

/** Whether two different texts are one of the app's own words in two languages. */
export function areTranslations(a, b) {
  const idsOfText = (text) =>
    Object.values(LANGUAGES).flatMap(
      ({ messages }) => idsByText(messages()).get(text) ?? [],
    );
  return a !== b && idsOfText(a).some((id) => idsOfText(b).includes(id));
}

export const englishOf = (id) => plainText(LANGUAGES.en.messages()[id]);

/** The months in every language, as `[folded name, index from 0]`. */
export const everyMonthName = () =>
  Object.values(LANGUAGES).flatMap(({ dates }) =>
    Array.from({ length: 12 }, (_, index) => [
      fold(dates().localize.month(index, { width: "wide" })),
      index,
    ]),
  );
