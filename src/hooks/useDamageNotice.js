import { useSelector } from "react-redux";

import { damageDismissed, selectDamage } from "../redux/damageSlice";
import { useChange } from "./useChange";
import { useRawData } from "./useRawData";

/** The props of DamageNotice. */
export function useDamageNotice(surveyId) {
  const change = useChange();
  const damage = useSelector(selectDamage);
  return {
    damage: !surveyId || damage.some(({ id }) => id === surveyId) ? damage : [],
    rawData: useRawData(),
    onDismiss: () => change(damageDismissed()),
  };
}
