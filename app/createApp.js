import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";

import { CrashBoundary } from "../components/CrashBoundary";
import { ICON_FONT } from "../components/Icon";
import { TapGuard } from "../components/TapGuard";
import { FONT_FILES } from "../components/theme";
import { FailureProvider } from "../src/context/FailureContext";
import { ServicesContext, useServices } from "../src/context/ServicesContext";
import {
  CrashScreen,
  RecoveryScreen,
  UpdatingScreen,
} from "../src/features/recovery/RecoveryScreen";
import { selectSettings } from "../src/redux/settingsSlice";
import { createProgress } from "../src/utils/progress";
import { launch } from "./launch";
import { Navigation } from "./Navigation";
import { Themed } from "./Themed";

function OpenApp() {
  const { drafts, fixFeed } = useServices();
  const preference = useSelector((state) => selectSettings(state).theme);

  useEffect(() => {
    // iOS is "inactive" under its own permission prompt, which is not leaving the app.
    const subscription = AppState.addEventListener("change", (state) => {
      fixFeed.setInFront(state !== "background");
      // The user may have been away freeing space.
      drafts.flush();
    });
    return () => subscription.remove();
  }, [drafts, fixFeed]);

  return (
    // Dialogs are drawn outside their screens, and so outside the screens' own boundaries.
    <CrashBoundary
      fallback={(retry) => (
        <Themed preference={preference}>
          <CrashScreen onRetry={retry} />
        </Themed>
      )}
    >
      <Themed preference={preference}>
        <FailureProvider>
          <Navigation />
        </FailureProvider>
      </Themed>
    </CrashBoundary>
  );
}

function Launcher({ services }) {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const allowSleep = services.device.stayAwake();
    const progress = createProgress({
      onProgress: (done) => setResult({ done }),
    });
    launch(services, progress)
      .then(setResult, (error) => setResult({ error }))
      .finally(allowSleep);
  }, [services, attempt]);

  if (!result || !(hasFonts || fontError)) return null;
  return (
    <ServicesContext value={result.services ?? services}>
      {result.store ? (
        <Provider store={result.store}>
          <OpenApp />
        </Provider>
      ) : (
        <Themed preference="system">
          {result.error ? (
            <RecoveryScreen
              error={result.error}
              onRetry={() => setAttempt(attempt + 1)}
            />
          ) : (
            <UpdatingScreen done={result.done} />
          )}
        </Themed>
      )}
    </ServicesContext>
  );
}

/** The root component, over the given services. docs/architecture.md lists them. */
export function createApp(services) {
  return function Groundnote() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <TapGuard>
            <Launcher services={services} />
          </TapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
