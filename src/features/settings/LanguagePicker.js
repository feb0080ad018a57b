import { t } from "@lingui/core/macro";

import { OptionPicker } from "../../../components/forms/OptionPicker";
import { optionsOf } from "../../catalog/fieldKinds";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { LANGUAGES } from "../../language/languages";
import { mapValues } from "../../utils/collections";
import { UserError } from "../../utils/UserError";

export function LanguagePicker() {
  const { locale } = useServices();
  const change = useChange();

  function choose(key) {
    try {
      locale.choose(key);
    } catch (cause) {
      throw new UserError("storageFailed", { cause });
    }
  }

  return (
    <OptionPicker
      label={t`Language`}
      blankLabel={t`As the phone`}
      options={optionsOf(mapValues(LANGUAGES, ({ name }) => name))}
      value={locale.chosen()}
      onChange={(key) => change(() => choose(key))}
    />
  );
}
