import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { NARROW, RADIUS, usePalette } from "./theme";

function Option({ option, isChosen, role, snug, onChange }) {
  const palette = usePalette();
  const { key, label, icon, colour, count } = option;
  const tone = isChosen ? "accent" : "muted";
  const isNarrow = useWindowDimensions().width < NARROW;
  const isStacked = colour !== undefined || count !== undefined;
  return (
    <Tappable
      role={role}
      aria-checked={isChosen}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={() => onChange(key)}
      style={[styles.target, !snug && styles.grow]}
    >
      <View
        style={[
          styles.face,
          isStacked && styles.stacked,
          snug && styles.padded,
          {
            backgroundColor: isChosen ? palette.accentTint : "transparent",
            borderColor: isChosen ? palette.accent : "transparent",
          },
        ]}
      >
        {(icon || isStacked) && (
          <View style={styles.lead}>
            {icon && (
              <Icon
                name={icon}
                size={18}
                tone={tone}
                colour={palette.pins[colour]}
              />
            )}
            {count !== undefined && <Text kind="strong">{count}</Text>}
          </View>
        )}
        <Text kind="tag" tone={tone} style={isNarrow && styles.compact}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** A segmented control over `options`: `{ key, label }`, with an icon, colour and count if wanted. */
export function Choices({ label, options, value, onChange, oneLine, snug }) {
  const { well } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !oneLine && styles.wrapping, !snug && styles.grow]}
    >
      <View style={[styles.track, { backgroundColor: well }]} />
      {options.map((option) => (
        <Option
          key={String(option.key)}
          role="radio"
          snug={snug}
          option={option}
          isChosen={option.key === value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

/** One chip that is on or off, to stand beside Choices. */
export function Toggle({ label, icon, snug, value, onChange }) {
  return (
    <Option
      role="checkbox"
      snug={snug}
      option={{ key: !value, label, icon }}
      isChosen={value}
      onChange={onChange}
    />
  );
}

/** Keeps its children on one line, scrolling sideways when they don't fit. */
export function Strip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row" },
  track: {
    position: "absolute",
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADIUS.button,
  },
  grow: { flexGrow: 1 },
  padded: { paddingHorizontal: 8 },
  compact: { fontSize: 12, letterSpacing: -0.3, marginHorizontal: -2 },
  wrapping: { flexWrap: "wrap", maxWidth: "100%" },
  target: { paddingVertical: 3, maxWidth: "100%" },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 3,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  stacked: { flexDirection: "column", gap: 0, paddingVertical: 0 },
  lead: { flexDirection: "row", alignItems: "center", gap: 4 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { flexGrow: 1, gap: 4 },
});
