import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const CoverContext = createContext(null);

/** Takes its children out of a screen reader's reach while a dialog is open. Paper does so only on iOS. */
export function BehindDialogs({ children }) {
  const [covers, setCovers] = useState(0);
  return (
    <CoverContext value={setCovers}>
      <View
        aria-hidden={covers > 0}
        inert={covers > 0}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
    </CoverContext>
  );
}

export function useCoverScreen() {
  const setCovers = useContext(CoverContext);
  useEffect(() => {
    setCovers((count) => count + 1);
    return () => setCovers((count) => count - 1);
  }, [setCovers]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
