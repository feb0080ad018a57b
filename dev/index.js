import { activateLanguage } from "../src/language/languages";
import { browserLocale } from "./standIns/locale";

activateLanguage(browserLocale.preferred());
require("./main");
