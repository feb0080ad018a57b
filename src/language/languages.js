import "intl-pluralrules";

import { i18n } from "@lingui/core";
import { setDefaultOptions } from "date-fns/setDefaultOptions";

/** Each language under its own name. Its messages and dates are loaded only when asked for. */
export const LANGUAGES = {
  en: {
    name: "English",
    decimalMark: ".",
    messages: () => require("./locales/en.js").messages,
    dates: () => require("date-fns/locale/en-US").enUS,
  },
  de: {
    name: "Deutsch",
    decimalMark: ",",
    messages: () => require("./locales/de.js").messages,
    dates: () => require("date-fns/locale/de").de,
  },
  es: {
    name: "Español",
    decimalMark: ",",
    messages: () => require("./locales/es.js").messages,
    dates: () => require("date-fns/locale/es").es,
  },
  fr: {
    name: "Français",
    decimalMark: ",",
    messages: () => require("./locales/fr.js").messages,
    dates: () => require("date-fns/locale/fr").fr,
  },
  pt: {
    name: "Português",
    decimalMark: ",",
    messages: () => require("./locales/pt.js").messages,
    dates: () => require("date-fns/locale/pt-BR").ptBR,
  },
};

/** Takes the first of these language tags that the app has. It must run before any module with words in it is loaded. */
export function activateLanguage(tags) {
  const locale =
    tags.map((tag) => tag?.split("-")[0]).find((key) => LANGUAGES[key]) ?? "en";
  i18n.loadAndActivate({ locale, messages: LANGUAGES[locale].messages() });
  setDefaultOptions({ locale: LANGUAGES[locale].dates() });
}
