import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useUnfinishedWork } from "../../components/UnfinishedWork";

/**
 * Asks before a screen with unsaved entries is left. `question` is for
 * DiscardDialog. `leave` goes without asking, and once however often it is called.
 */
export function useLeaveGuard(isDirty, onDiscard) {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);
  const isLeaving = useRef(false);

  useUnfinishedWork(isDirty);
  usePreventRemove(isDirty, ({ data }) =>
    isLeaving.current
      ? navigation.dispatch(data.action)
      : setBlocked(data.action),
  );

  function leave(go = navigation.goBack) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    go();
  }

  return {
    leave,
    question: {
      visible: blocked !== null,
      onKeep: () => setBlocked(null),
      onDiscard() {
        setBlocked(null);
        onDiscard?.();
        leave(() => navigation.dispatch(blocked));
      },
    },
  };
}
