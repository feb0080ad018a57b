import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { BannerContext } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { COLUMN, GUTTER, usePalette } from "../../../components/theme";
import { useHasUnfinishedWork } from "../../../components/UnfinishedWork";
import { useServices } from "../../context/ServicesContext";

function WaitingFile({ name, canOpen, onOpen, onDismiss }) {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: palette.accentTint }]}>
      <View style={styles.words}>
        <Text
          kind="strong"
          tone="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <LiveText kind="small" tone="accent" maxFontSizeMultiplier={1.4}>
          {canOpen ? t`Ready to import` : t`Finish here to open it`}
        </LiveText>
      </View>
      {canOpen && (
        <Button label={t`Open file`} look="primary" onPress={onOpen} />
      )}
      <IconButton
        label={t`Don't open it`}
        icon="close"
        tone="accent"
        onPress={onDismiss}
      />
    </View>
  );
}

/**
 * Takes a file that is opened with Groundnote to Import. An import may change whatever a screen
 * holds, so it closes the others. While they have unfinished work, the file waits in a banner.
 */
export function ReceivedFiles({ navigation, children }) {
  const { files } = useServices();
  const canOpen = !useHasUnfinishedWork();
  const [waiting, setWaiting] = useState([]);
  // Several files can come before Import has drawn the first.
  const isOpening = useRef(false);
  useEffect(() => void (isOpening.current = false));

  const dismiss = (file) =>
    setWaiting((old) => old.filter((each) => each !== file));

  function open(file) {
    isOpening.current = true;
    dismiss(file);
    const [home] = navigation.getState().routes;
    navigation.reset({
      routes: [home, { name: "Import", params: { picked: [file] } }],
    });
  }

  const receive = useEffectEvent((file) =>
    canOpen && !isOpening.current
      ? open(file)
      : setWaiting((old) => [...old, file]),
  );
  useEffect(() => files.onReceived((file) => receive(file)), [files]);

  const [next] = waiting;
  const banner = next && (
    <WaitingFile
      name={next.name}
      canOpen={canOpen}
      onOpen={() => open(next)}
      onDismiss={() => dismiss(next)}
    />
  );
  return <BannerContext value={banner}>{children}</BannerContext>;
}

const styles = StyleSheet.create({
  banner: {
    ...COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: GUTTER,
    paddingVertical: 4,
  },
  words: { flex: 1 },
});
