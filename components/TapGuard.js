import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
} from "react";
import { Platform, StyleSheet, View } from "react-native";

import { createSignal } from "../src/utils/signal";

// Two taps closer together than this were meant as one.
const DOUBLE_TAP_MS = 450;
const SHIELD_PX = 80;

const GuardContext = createContext(null);

function createGuard() {
  const shield = createSignal(null);
  let touch = null;
  return {
    shield,
    noteTouch({ nativeEvent: { pageX, pageY } }) {
      touch = { left: pageX - SHIELD_PX / 2, top: pageY - SHIELD_PX / 2 };
      return false;
    },
    press(control, onPress) {
      // A second tap can be on its way to the same control before the shield is drawn.
      const last = shield.get();
      const hasMoved =
        last?.touch &&
        Math.hypot(touch.left - last.touch.left, touch.top - last.touch.top) >
          SHIELD_PX / 2;
      if (last?.control === control && !hasMoved) return;
      shield.set({ control, touch });
      onPress();
    },
    lift: () => shield.get() && shield.set(null),
  };
}

function Shield({ guard }) {
  const shield = useSyncExternalStore(guard.shield.subscribe, guard.shield.get);
  useEffect(() => {
    if (!shield) return undefined;
    const timer = setTimeout(guard.lift, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [guard, shield]);
  return (
    shield?.touch && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, shield.touch]}
      />
    )
  );
}

/** Makes a double tap act once. After each press, the spot is covered for a moment, whatever has come to lie there. */
export function TapGuard({ children }) {
  const [guard] = useState(createGuard);
  return (
    <GuardContext value={guard}>
      <View
        onStartShouldSetResponderCapture={guard.noteTouch}
        style={styles.fill}
      >
        {children}
        <Shield guard={guard} />
      </View>
    </GuardContext>
  );
}

/** A control's press handler. One that `repeats`, such as Zoom in or Next, takes every tap. */
export function useGuardedPress(onPress, repeats) {
  const guard = useContext(GuardContext);
  const control = useId();
  return () => (repeats ? onPress() : guard.press(control, onPress));
}

/** `press(control, onPress)` guards what is not a button. `lift()` is for typing, after which a tap is a new one. */
export const useTapGuard = () => useContext(GuardContext);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser measures touches from the window, which the app may not fill.
  shield: {
    position: Platform.OS === "web" ? "fixed" : "absolute",
    width: SHIELD_PX,
    height: SHIELD_PX,
  },
});
