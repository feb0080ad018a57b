import { t } from "@lingui/core/macro";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Button, IconButton } from "../Button";
import { FullScreen } from "./FullScreen";
import { Photo } from "./Photo";

const SWIPE_PX = 60;
const WHOLE = { x: 0, y: 0, scale: 1 };

function ZoomablePhoto({ onSwipe, ...photo }) {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue(WHOLE);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().scale },
    ],
  }));
  function keepInView() {
    "worklet";
    const { x, y, scale } = view.get();
    const within = (offset, length) =>
      Math.sign(offset) *
      Math.min(Math.abs(offset), ((scale - 1) * length) / 2);
    view.set({ x: within(x, width), y: within(y, height), scale });
  }
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) =>
        view.set({
          ...view.get(),
          scale: Math.min(Math.max(view.get().scale * scaleChange, 1), 6),
        }),
      )
      .onEnd(keepInView),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        view.set({
          ...view.get(),
          x: view.get().x + changeX,
          y: view.get().scale > 1 ? view.get().y + changeY : 0,
        }),
      )
      .onEnd(({ translationX }) => {
        if (view.get().scale === 1 && Math.abs(translationX) > SWIPE_PX)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        keepInView();
      }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.picture, moved]}>
          <Photo {...photo} fit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** One of the photos `ids`, to swipe through and pinch. */
export function PhotoViewer({ ids, index, uriOf, onIndex, onRemove, onClose }) {
  const title = t`Photo ${index + 1} of ${ids.length}`;
  const step = (by) => ids[index + by] && onIndex(index + by);
  return (
    <FullScreen
      title={title}
      onClose={onClose}
      controls={
        <>
          <IconButton
            repeats
            label={t`Previous photo`}
            icon="chevron-left"
            tone="inverse"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          {onRemove && (
            <Button label={t`Remove photo`} look="dark" onPress={onRemove} />
          )}
          <IconButton
            repeats
            label={t`Next photo`}
            icon="chevron-right"
            tone="inverse"
            disabled={!ids[index + 1]}
            onPress={() => step(1)}
          />
        </>
      }
    >
      <ZoomablePhoto
        key={ids[index]}
        uri={uriOf(ids[index])}
        label={title}
        onSwipe={step}
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: "none" },
});
