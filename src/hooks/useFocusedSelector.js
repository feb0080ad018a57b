import { useNavigation } from "@react-navigation/native";
import { useMemo, useSyncExternalStore } from "react";
import { useStore } from "react-redux";

function focusedView(store, navigation) {
  let last = null;
  return {
    select(selector) {
      if (!last || navigation.isFocused())
        last = { value: selector(store.getState()) };
      return last.value;
    },
    subscribe(listener) {
      const stops = [
        store.subscribe(listener),
        navigation.addListener("focus", listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Like useSelector, but at rest while the screen is covered, so saving costs the screens below nothing. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const view = useMemo(
    () => focusedView(store, navigation),
    [store, navigation],
  );
  return useSyncExternalStore(view.subscribe, () => view.select(selector));
}
