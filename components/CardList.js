import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { Fragment, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Freeze } from "react-freeze";
import { Platform, StyleSheet, View } from "react-native";

import { ADD_BUTTON_ROOM } from "./AddButton";
import { COLUMN, GUTTER } from "./theme";

const FIRST_COUNT = 500;

const idOf = (item) => item.id;

// FlashList would hold the old first row in place and hide a new one above it.
const SHOW_NEW_ROWS = { disabled: true };

// A browser gives a covered screen no size. FlashList would then find room for every row, and mount them all.
function FreezeWhenCovered({ children }) {
  const hasSize = useIsFocused() || Platform.OS !== "web";
  return <Freeze freeze={!hasSize}>{children}</Freeze>;
}

/** A recycling list of cards for items that have an `id`. It goes back to its top when `order` changes. */
export function CardList({
  items,
  renderCard,
  header,
  footer,
  order,
  inDialog,
}) {
  const list = useRef(null);
  useLayoutEffect(() => void list.current?.scrollToTop(), [order]);
  // FlashList lays out every item that it is given, so it is given more only as they are neared.
  const [loadedCount, setLoadedCount] = useState(FIRST_COUNT);
  const loaded = useMemo(
    () => items.slice(0, loadedCount),
    [items, loadedCount],
  );
  const Holder = inDialog ? Fragment : FreezeWhenCovered;
  return (
    <View style={styles.column}>
      <Holder>
        <FlashList
          ref={list}
          testID="card-list"
          data={loaded}
          onEndReached={() =>
            loadedCount < items.length && setLoadedCount(loadedCount * 4)
          }
          onEndReachedThreshold={10}
          // The default on phones. A browser's is twice as far.
          drawDistance={250}
          keyExtractor={idOf}
          renderItem={({ item }) => (
            <View style={inDialog ? styles.dialogRow : styles.row}>
              {renderCard(item)}
            </View>
          )}
          ListHeaderComponent={
            header ? <View style={styles.row}>{header}</View> : null
          }
          ListFooterComponent={footer || null}
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={inDialog ? undefined : styles.content}
        />
      </Holder>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1 },
  content: { paddingTop: 2, paddingBottom: ADD_BUTTON_ROOM },
  row: { paddingHorizontal: GUTTER, paddingTop: 8 },
  dialogRow: { paddingBottom: 8 },
});
