import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./Button";
import { ScrollingBody } from "./ScrollingBody";
import { Text } from "./Text";
import { COLUMN, GUTTER, usePalette } from "./theme";

/** What every screen shows above its bar, if anything. */
export const BannerContext = createContext(null);

/**
 * A screen's frame: its bar, a `pinned` part, a body that scrolls unless it is
 * `fixed`, and a footer that stays above the keyboard. A tab has no way back.
 */
export function Screen({
  title,
  subtitle,
  actions,
  pinned,
  footer,
  fixed,
  isTab,
  scrollRef,
  children,
}) {
  const palette = usePalette();
  const navigation = useNavigation();
  const banner = useContext(BannerContext);
  const insets = useSafeAreaInsets();
  const bottom = isTab ? 0 : insets.bottom;
  const band = { backgroundColor: palette.card, borderColor: palette.hairline };

  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.fill,
        {
          backgroundColor: palette.ground,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.top, band, { paddingTop: insets.top }]}>
        {banner}
        <View style={[styles.bar, isTab && styles.tabBar]}>
          {!isTab && (
            <IconButton
              label={t`Back`}
              icon="arrow-left"
              onPress={() => navigation.isFocused() && navigation.goBack()}
            />
          )}
          <View style={styles.fill}>
            <Text
              kind="title"
              role="heading"
              numberOfLines={pinned ? 1 : 2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle && (
              <Text
                kind="small"
                tone="muted"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>

      <View style={[styles.fill, !footer && { marginBottom: bottom }]}>
        {fixed ? (
          children
        ) : (
          <ScrollingBody ref={scrollRef}>{children}</ScrollingBody>
        )}
      </View>

      {footer && (
        <View style={[styles.bottom, band, { paddingBottom: bottom }]}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { borderBottomWidth: 1 },
  bar: {
    ...COLUMN,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: 4,
    paddingVertical: 2,
    gap: 2,
  },
  tabBar: { paddingLeft: 16, paddingRight: GUTTER },
  pinned: { ...COLUMN, paddingHorizontal: GUTTER },
  bottom: { borderTopWidth: 1, maxHeight: "55%" },
  footer: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 8, gap: 6 },
});
