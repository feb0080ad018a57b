import { t } from "@lingui/core/macro";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../Button";
import { Text } from "../Text";
import { usePalette } from "../theme";

/** A black screen over the app, for the camera and the viewer, with `controls` along its foot. */
export function FullScreen({ title, controls, onClose, children }) {
  const insets = useSafeAreaInsets();
  useEffect(() => void Keyboard.dismiss(), []);
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[
          styles.fill,
          {
            backgroundColor: usePalette().black,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <StatusBar style="light" />
        <View style={styles.bar}>
          <IconButton
            label={t`Close`}
            icon="close"
            tone="inverse"
            onPress={onClose}
          />
          <Text kind="strong" tone="inverse" role="heading">
            {title}
          </Text>
        </View>
        <View style={styles.fill}>{children}</View>
        <View style={styles.controls}>{controls}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  bar: { flexDirection: "row", alignItems: "center", padding: 4, gap: 4 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    padding: 16,
  },
});
