import { t } from "@lingui/core/macro";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { LiveText } from "../LiveText";
import { Tappable } from "../Tappable";
import { RADIUS, usePalette } from "../theme";
import { FullScreen } from "./FullScreen";

export function CameraSheet({ title, Viewfinder, onTaken, onClose }) {
  const palette = usePalette();
  const viewfinder = useRef(null);
  const [stage, setStage] = useState("starting");
  const fail = () => setStage("failed");

  function take() {
    setStage("taking");
    viewfinder.current.takePictureAsync({ quality: 0.9 }).then(onTaken, fail);
  }

  return (
    <FullScreen
      title={title}
      onClose={onClose}
      controls={
        stage === "failed" ? (
          <LiveText tone="inverse">{t`The camera could not take a photo. It may be in use, or the phone may be full.`}</LiveText>
        ) : (
          <Tappable
            aria-label={t`Shutter`}
            disabled={stage !== "ready"}
            onPress={take}
            style={[
              styles.shutter,
              {
                backgroundColor:
                  stage === "ready" ? palette.inverse : palette.border,
                borderColor: palette.border,
              },
            ]}
          />
        )
      }
    >
      <Viewfinder
        ref={viewfinder}
        ratio="4:3"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setStage("ready")}
        onMountError={fail}
        style={styles.viewfinder}
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  shutter: { width: 72, height: 72, borderRadius: RADIUS.pill, borderWidth: 5 },
});
