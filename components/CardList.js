import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ADD_BUTTON_ROOM } from "./AddButton";
import { COLUMN, GUTTER } from "./theme";

const idOf = (item) => item.id;

// FlashList would hold the old first row in place and hide a new one above it.
const SHOW_NEW_ROWS = { disabled: true };

/** A recycling list of cards for items that have an `id`. It goes back to its top when `order` changes. */
export function CardList({ items, renderCard, header, order, flush }) {
  const list = useRef(null);
  useLayoutEffect(() => void list.current.scrollToTop(), [order]);
  return (
    <View style={styles.column}>
      <FlashList
        ref={list}
        testID="card-list"
        data={items}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <View style={flush ? styles.flushRow : styles.row}>
            {renderCard(item)}
          </View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.row}>{header}</View> : null
        }
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={flush ? undefined : styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1 },
  content: { paddingTop: 2, paddingBottom: ADD_BUTTON_ROOM },
  row: { paddingHorizontal: GUTTER, paddingTop: 8 },
  flushRow: { paddingBottom: 8 },
});
