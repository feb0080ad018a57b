import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { isEqual, mapValues, withoutNulls } from "../utils/collections";
import { isObject } from "../utils/text";

/** What differs in a value. Of a map, such as the photos, that is each entry added, and a null for each removed. */
const changesIn = (before, after) =>
  isObject(before) || isObject(after)
    ? Object.fromEntries(
        Object.keys({ ...before, ...after })
          .filter((key) => !isEqual(before?.[key] ?? "", after?.[key] ?? ""))
          .map((key) => [key, changesIn(before?.[key], after?.[key])]),
      )
    : (after ?? null);

function withChanges(value, changes) {
  if (!isObject(changes)) return changes;
  const changed = withoutNulls({
    ...value,
    ...mapValues(changes, (change, key) => withChanges(value?.[key], change)),
  });
  return Object.keys(changed).length > 0 ? changed : "";
}

/**
 * Keeps what has been changed in a form under `key`, and puts it back when the form is
 * next opened. The draft ends with the screen, so only a kill leaves one. Gives whether one was put back.
 * `fit(changes)` may first take out what is no longer allowed.
 */
export function useFormDraft(
  key,
  { values, initialValues, setValues },
  { id, fit = (changes) => changes } = {},
) {
  const { drafts } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [restored] = useState(
    () => drafts.get(key) && fit(drafts.get(key).values),
  );

  useLayoutEffect(() => {
    if (restored) setValues((current) => withChanges(current, restored));
    return () => {
      // A form is also unmounted by a crash, and comes back with Retry.
      if (!navigation.getState().routes.some((route) => route.key === routeKey))
        drafts.drop(key);
    };
  }, [drafts, key, navigation, routeKey, restored, setValues]);

  useEffect(() => {
    const changes = changesIn(initialValues, values);
    if (Object.keys(changes).length > 0)
      drafts.keep(key, { id, values: changes });
    else if (drafts.get(key)) drafts.drop(key);
  }, [drafts, key, id, values, initialValues]);

  return Boolean(restored);
}
