import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/common";
import { SPACING, TYPOGRAPHY } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";
import { CorporationsScreen } from "../screens/corporations/CorporationsScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { UpcomingScreen } from "../screens/upcoming/UpcomingScreen";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_HEIGHT = 56;

function getTabOptions(
  title: string,
  icon: "business" | "calendar" | "settings",
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xs);
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed; iOS offers the large content viewer instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.hint,
        tabBarLabelStyle: { ...TYPOGRAPHY.captionStrong, fontFamily: "System" },
        tabBarStyle: { height: TAB_HEIGHT + paddingBottom, paddingBottom },
      }}
    >
      <Tab.Screen
        name="Corporations"
        component={CorporationsScreen}
        options={getTabOptions(t("corporations.title"), "business")}
      />
      <Tab.Screen
        name="Upcoming"
        component={UpcomingScreen}
        options={getTabOptions(t("upcoming.title"), "calendar")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("settings.title"), "settings")}
      />
    </Tab.Navigator>
  );
}
