import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCoverScreen } from "./BehindDialogs";
import { ButtonRow } from "./Button";
import { LiveText } from "./LiveText";
import { useGuardedPress } from "./TapGuard";
import { Text } from "./Text";
import { RADIUS, usePalette } from "./theme";
import { useUnfinishedWork } from "./UnfinishedWork";

/**
 * The one dialog frame, shown while it is mounted. `list` is for content
 * that does its own scrolling. One that `onlyInforms` need not be answered.
 */
export function Dialog({
  title,
  text,
  buttons,
  onDismiss,
  onlyInforms,
  list,
  children,
}) {
  const palette = usePalette();
  const dismiss = useGuardedPress(() => onDismiss?.());
  useEffect(() => void Keyboard.dismiss(), []);
  useCoverScreen();
  useUnfinishedWork(!onlyInforms);

  // In pixels: on iOS, Paper splits this style over two views, and percentages go wrong.
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const size = {
    width: Math.min(width * 0.9, 370),
    maxHeight: (height - top - bottom) * 0.92,
  };

  return (
    <Portal>
      <Modal
        visible
        onDismiss={dismiss}
        overlayAccessibilityLabel={t`Close dialog`}
        contentContainerStyle={[
          styles.frame,
          size,
          { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.inside}>
          <ScrollView
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <LiveText kind="title" role="heading">
              {title}
            </LiveText>
            {text && <Text tone="muted">{text}</Text>}
            {children}
          </ScrollView>
          {list}
          <ButtonRow
            buttons={buttons ?? [{ label: t`Cancel`, onPress: onDismiss }]}
          />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
  },
  inside: { flexShrink: 1, padding: 18, gap: 16 },
  scroll: { flexGrow: 0 },
  content: { gap: 8 },
});
