import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { createSignal } from "../src/utils/signal";

const CountContext = createContext(null);

/** Keeps count of what leaving the open screens would lose: entries, a question, a running job. */
export function UnfinishedWork({ children }) {
  const [count] = useState(() => createSignal(0));
  return <CountContext value={count}>{children}</CountContext>;
}

export function useUnfinishedWork(isUnfinished) {
  const count = useContext(CountContext);
  useEffect(() => {
    if (!isUnfinished) return undefined;
    count.set(count.get() + 1);
    return () => count.set(count.get() - 1);
  }, [count, isUnfinished]);
}

export function useHasUnfinishedWork() {
  const count = useContext(CountContext);
  return useSyncExternalStore(count.subscribe, () => count.get() > 0);
}
