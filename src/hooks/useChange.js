import { useContext } from "react";
import { useDispatch } from "react-redux";

import { FailureContext } from "../context/FailureContext";

/** Gives `change(action, onStored)`. If the change can't be stored, the user is told and offered Retry. */
export function useChange() {
  const dispatch = useDispatch();
  const reportFailure = useContext(FailureContext);
  return function change(action, onStored) {
    try {
      dispatch(action);
    } catch (error) {
      return reportFailure({ error, retry: () => change(action, onStored) });
    }
    onStored?.();
  };
}
