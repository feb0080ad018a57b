import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DeleteDialog } from "../DeleteDialog";
import { Tappable } from "../Tappable";
import { RADIUS } from "../theme";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

/** Thumbnails that open the viewer. `children` come after them. */
export function PhotoRibbon({
  ids,
  uriOf,
  size = 72,
  most,
  onRemove,
  children,
}) {
  const [shown, setShown] = useState(null);

  const [toRemove, setToRemove] = useState(null);

  function remove() {
    setToRemove(ids[shown]);
    setShown(null);
  }

  return (
    <View style={styles.ribbon}>
      {ids.slice(0, most).map((id, index) => (
        <Tappable
          key={id}
          aria-label={t`Photo ${index + 1} of ${ids.length}`}
          onPress={() => setShown(index)}
        >
          <Photo
            uri={uriOf(id, "thumbnails")}
            style={{ width: size, height: size, borderRadius: RADIUS.field }}
          />
        </Tappable>
      ))}
      {children}
      {ids[shown] && (
        <PhotoViewer
          ids={ids}
          index={shown}
          uriOf={uriOf}
          onIndex={setShown}
          onRemove={onRemove && remove}
          onClose={() => setShown(null)}
        />
      )}
      {ids.includes(toRemove) && (
        <DeleteDialog
          title={t`Delete this photo?`}
          onDismiss={() => setToRemove(null)}
          onDelete={() => onRemove(toRemove)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
  },
});
