import { useImperativeHandle, useRef } from "react";
import { Platform, ScrollView, StyleSheet, TextInput } from "react-native";

import { COLUMN, GUTTER } from "./theme";

/** A screen's scrolling content. */
export function ScrollingBody({ ref, children }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  // When the keyboard takes room, Android brings the focused field into view by itself. iOS does not.
  function revealFocused({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const y = top + height + GUTTER - layout.height;
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
      // The field is on another screen.
      () => {},
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      onLayout={Platform.OS === "ios" ? revealFocused : undefined}
      onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { ...COLUMN, padding: GUTTER, gap: GUTTER },
});
