import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";

/**
 * Keeps what has been changed in a form under `key`, and puts it back when the form is
 * next opened. The draft ends with the screen, so only a kill leaves one. Gives whether one was put back.
 */
export function useFormDraft(key, { values, initialValues, setValues }, id) {
  const { drafts } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [restored] = useState(() => drafts.get(key));

  useLayoutEffect(() => {
    if (restored) setValues((current) => ({ ...current, ...restored.values }));
    return () => {
      // A covered form is also unmounted while its survey is loaded again.
      if (!navigation.getState().routes.some((route) => route.key === routeKey))
        drafts.drop(key);
    };
  }, [drafts, key, navigation, routeKey, restored, setValues]);

  useEffect(() => {
    const changed = Object.entries(values).filter(
      ([name, value]) => value !== (initialValues[name] ?? ""),
    );
    if (changed.length > 0)
      drafts.keep(key, { id, values: Object.fromEntries(changed) });
    else if (drafts.get(key)) drafts.drop(key);
  }, [drafts, key, id, values, initialValues]);

  return Boolean(restored);
}
