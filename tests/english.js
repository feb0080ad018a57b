import { activateLanguage } from "../src/language/languages";

activateLanguage(["en"]);
