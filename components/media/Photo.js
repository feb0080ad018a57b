import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { usePalette } from "../theme";

/** A photo, or a sign that its file is missing. */
export function Photo({ uri, label = "", fit = "cover", style }) {
  const palette = usePalette();
  const [failedUri, setFailedUri] = useState(null);
  if (failedUri === uri) {
    return (
      <View
        role="img"
        aria-label={t`Missing photo`}
        style={[style, styles.missing, { backgroundColor: palette.amberTint }]}
      >
        <Icon name="image-off-outline" tone="amber" />
        {Boolean(label) && (
          <Text kind="small" tone="amber">{t`Missing photo`}</Text>
        )}
      </View>
    );
  }
  // No disk cache, which would keep a copy of a deleted photo.
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={fit}
      accessibilityLabel={label}
      onError={() => setFailedUri(uri)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  missing: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
