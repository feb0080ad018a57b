import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";

import { Button } from "../../../components/Button";
import { useEntry } from "../../../components/forms/useEntry";
import { useServices } from "../../context/ServicesContext";
import { shownNumber } from "../../language/shownNumbers";
import { rounded } from "../../utils/numbers";

/** The light sensor's live value as a button. A phone without one shows nothing. */
export function LightReading({ name, decimals }) {
  const { lightMeter } = useServices();
  const { setValue } = useEntry(name);
  const [lux, setLux] = useState(null);

  useEffect(() => {
    let subscription = null;
    let isWanted = true;
    lightMeter.isAvailable().then((isAvailable) => {
      if (isAvailable && isWanted) subscription = lightMeter.watch(setLux);
    });
    return () => {
      isWanted = false;
      subscription?.remove();
    };
  }, [lightMeter]);

  if (lux === null) return null;
  const text = shownNumber(rounded(lux, decimals));
  return (
    <Button
      icon="brightness-6"
      label={t`Use ${text} lux (uncalibrated)`}
      onPress={() => setValue(text)}
    />
  );
}
