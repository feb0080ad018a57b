import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { Appearance, Linking } from "react-native";

import { newId } from "../utils/ids";

// These are comforts. None of them failing is worth stopping a surveyor for.
const ignoreFailure = (promise) => void promise.catch(() => {});

export function createDevice() {
  ignoreFailure(SplashScreen.preventAutoHideAsync());
  return {
    hideSplash: () => SplashScreen.hide(),
    openSettings: () => ignoreFailure(Linking.openSettings()),
    buzz: () =>
      ignoreFailure(
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      ),
    /** Makes the system's own parts, such as pickers and the share sheet, match the app. */
    setTheme(preference, background) {
      Appearance.setColorScheme(
        preference === "system" ? "unspecified" : preference,
      );
      ignoreFailure(SystemUI.setBackgroundColorAsync(background));
    },
    /** Gives the function that lets the screen sleep again. */
    stayAwake() {
      const tag = newId();
      ignoreFailure(activateKeepAwakeAsync(tag));
      return () => ignoreFailure(deactivateKeepAwake(tag));
    },
  };
}
