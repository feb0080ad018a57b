import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { NARROW, RADIUS, TARGET, usePalette } from "./theme";

const LOOKS = {
  primary: { tone: "inverse", fill: "accentFill" },
  danger: { tone: "inverse", fill: "redFill" },
  dark: { tone: "inverse", fill: "darkFill" },
  plain: { tone: "accent", fill: "card" },
  tinted: { tone: "accent", fill: "accentTint" },
  tintedDanger: { tone: "red", fill: "redTint" },
  disabled: { tone: "muted", fill: "well" },
};

/** Paper's own button keeps to one line, and so cuts its words at large text sizes. */
export function Button({
  label,
  icon,
  look = "tinted",
  disabled,
  style,
  ...props
}) {
  const palette = usePalette();
  const { tone, fill } = LOOKS[disabled ? "disabled" : look];
  return (
    <Tappable
      aria-label={label}
      {...props}
      disabled={disabled}
      style={[styles.button, { backgroundColor: palette[fill] }, style]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text kind="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ label, icon, tone = "text", ...props }) {
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.round, props.disabled && styles.faded]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

/** An action in a screen's bar. It gives up its word when the title needs the room. */
export function BarButton({ icon, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  if (room < 300) return <IconButton {...props} icon={icon} tone="accent" />;
  return <Button {...props} icon={room < NARROW ? undefined : icon} />;
}

/**
 * Buttons side by side, stacking when their words don't fit. Falsy entries are left out.
 * On a phone a row with growing children takes all the width, so a `snug` one has none.
 */
export function ButtonRow({ buttons, snug, inOneLine, style }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.filter(Boolean).map((button) => (
        <Button
          key={button.label}
          {...button}
          style={inOneLine ? styles.share : !snug && styles.grow}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,

    maxWidth: "100%",
  },
  label: { fontSize: 15, textAlign: "center" },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  faded: { opacity: 0.35 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  grow: { flexGrow: 1 },
  share: { flex: 1, paddingHorizontal: 4, paddingVertical: 2 },
});
