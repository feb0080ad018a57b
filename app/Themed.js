import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { BehindDialogs } from "../components/BehindDialogs";
import { Icon } from "../components/Icon";
import { PAPER_THEMES } from "../components/theme";
import { UnfinishedWork } from "../components/UnfinishedWork";
import { useServices } from "../src/context/ServicesContext";

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <Icon name={name} size={size} colour={color} />
  ),
};

/** `preference` is "light", "dark" or "system". */
export function Themed({ preference, children }) {
  const { device } = useServices();
  const system = useColorScheme();
  const theme =
    PAPER_THEMES[preference] ?? PAPER_THEMES[system] ?? PAPER_THEMES.light;

  useEffect(() => {
    device.setTheme(preference, theme.colors.ground);
    device.hideSplash();
  }, [device, preference, theme]);

  return (
    <UnfinishedWork>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        <BehindDialogs>{children}</BehindDialogs>
      </PaperProvider>
    </UnfinishedWork>
  );
}
