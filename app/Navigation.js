import { t } from "@lingui/core/macro";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { CrashBoundary } from "../components/CrashBoundary";
import { Icon } from "../components/Icon";
import { FONT } from "../components/theme";
import { useServices } from "../src/context/ServicesContext";
import { BackupScreen } from "../src/features/backup/BackupScreen";
import { CaptureScreen } from "../src/features/capture/CaptureScreen";
import { EditScreen } from "../src/features/capture/EditScreen";
import { RecaptureScreen } from "../src/features/capture/RecaptureScreen";
import { ExportScreen } from "../src/features/export/ExportScreen";
import { ShareSurveyScreen } from "../src/features/export/ShareSurveyScreen";
import { ImportScreen } from "../src/features/import/ImportScreen";
import { ReceivedFiles } from "../src/features/import/ReceivedFiles";
import { FigureScreen } from "../src/features/observations/FigureScreen";
import { ObservationScreen } from "../src/features/observations/ObservationScreen";
import { OutlinesScreen } from "../src/features/observations/OutlinesScreen";
import { RepeatScreen } from "../src/features/observations/RepeatScreen";
import { withLoadedSurvey } from "../src/features/observations/SurveyLoading";
import { SurveyScreen } from "../src/features/observations/SurveyScreen";
import { CrashScreen } from "../src/features/recovery/RecoveryScreen";
import { SettingsScreen } from "../src/features/settings/SettingsScreen";
import { SummaryScreen } from "../src/features/summary/SummaryScreen";
import { SurveyFormScreen } from "../src/features/surveys/SurveyFormScreen";
import { SurveysScreen } from "../src/features/surveys/SurveysScreen";
import { FieldEditorScreen } from "../src/features/types/FieldEditorScreen";
import { TypeEditorScreen } from "../src/features/types/TypeEditorScreen";
import { TypesScreen } from "../src/features/types/TypesScreen";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const tabOptions = (title, name) => ({
  title,
  tabBarIcon: ({ color }) => <Icon name={name} size={24} colour={color} />,
});

const guardScreen = ({ children, navigation }) => (
  <CrashBoundary
    fallback={(retry) => (
      <CrashScreen
        onBack={navigation.canGoBack() && navigation.goBack}
        onRetry={retry}
      />
    )}
  >
    {children}
  </CrashBoundary>
);

const receiveFiles = ({ children, navigation }) => (
  <ReceivedFiles navigation={navigation}>{children}</ReceivedFiles>
);

function Home() {
  const { colors } = useTheme();
  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "beside-icon",
        tabBarLabelStyle: styles.tabLabel,
      }}
    >
      <Tabs.Screen
        name="Sessions"
        component={SurveysScreen}
        options={tabOptions(t`Sessions`, "map-marker-multiple")}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(t`Settings`, "cog")}
      />
    </Tabs.Navigator>
  );
}

const SCREENS = {
  Home,
  SurveyForm: SurveyFormScreen,
  Survey: SurveyScreen,
  Capture: CaptureScreen,
  Observation: withLoadedSurvey(ObservationScreen),
  Edit: withLoadedSurvey(EditScreen),
  Recapture: withLoadedSurvey(RecaptureScreen),
  Summary: withLoadedSurvey(SummaryScreen),
  Export: withLoadedSurvey(ExportScreen),
  Figure: withLoadedSurvey(FigureScreen),
  Repeat: RepeatScreen,
  Outlines: OutlinesScreen,
  ShareSurvey: ShareSurveyScreen,
  Import: ImportScreen,
  Backup: BackupScreen,
  Types: TypesScreen,
  TypeEditor: TypeEditorScreen,
  FieldEditor: FieldEditorScreen,
};

export function Navigation() {
  const { dark, colors } = useTheme();
  const { drafts, photoStore } = useServices();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.red,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      onStateChange={() => {
        drafts.flush();
        photoStore.sweep();
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        layout={receiveFiles}
        screenLayout={guardScreen}
        // iOS 26 starts its back swipe anywhere, which would take drags from the map.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabLabel: { fontFamily: FONT.heavy, fontWeight: "normal", fontSize: 14 },
});
