import "intl-pluralrules";

import { i18n } from "@lingui/core";
import { setDefaultOptions } from "date-fns/setDefaultOptions";

/** Each language under its own name. Its messages and dates are loaded only when asked for. */
export const LANGUAGES = {
  en: {
    name: "English",
    messages: () => require("./locales/en.js").messages,
    dates: () => require("date-fns/locale/en-US").enUS,
  },
  de: {
    name: "Deutsch",
    messages: () => require("./locales/de.js").messages,
    dates: () => require("date-fns/locale/de").de,
  },
  es: {
    name: "Español",
    messages: () => require("./locales/es.js").messages,
    dates: () => require("date-fns/locale/es").es,
  },
  fr: {
    name: "Français",
    messages: () => require("./locales/fr.js").messages,
    dates: () => require("date-fns/locale/fr").fr,
  },
  pt: {
    name: "Português",
    messages: () => require("./locales/pt.js").messages,
    dates: () => require("date-fns/locale/pt-BR").ptBR,
  },
};

/** Takes the first of these language tags that the app has. It must run before any module with words in it is loaded. */
export function activateLanguage(tags) {
  const locale =
    tags.map((tag) => tag?.split("-")[0]).find((key) => LANGUAGES[key]) ?? "en";
  // Numbers follow the region too: Mexico writes 12.5, and Spain 12,5.
  const region = tags
    .map((tag) => new RegExp(`^${locale}-([A-Z]{2}|\\d{3})\\b`).exec(tag)?.[0])
    .find(Boolean);
  i18n.loadAndActivate({
    locale,
    locales: [region ?? locale],
    messages: LANGUAGES[locale].messages(),
  });
  setDefaultOptions({ locale: LANGUAGES[locale].dates() });
}
