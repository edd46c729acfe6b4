import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAutoSync } from "../hooks/useAutoSync";
import { useAppSelector } from "../hooks/useStore";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { DisclaimerScreen } from "../screens/disclaimer/DisclaimerScreen";
import { UnconfirmedScreen } from "../screens/upcoming/UnconfirmedScreen";
import { selectIsSignedIn } from "../store/selectors";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useAutoSync();

  return (
    // "lastUnhandled" opens the link that was requested while signed out, such as one in a reminder.
    <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: "fade" }} />
          <Stack.Screen
            name="Unconfirmed"
            component={UnconfirmedScreen}
            options={{ title: t("upcoming.unconfirmed.title") }}
          />
        </Stack.Group>
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t("signIn.title"), animation: "fade" }}
        />
      )}
      <Stack.Group navigationKey={isSignedIn ? "signedIn" : "signedOut"}>
        <Stack.Screen
          name="Disclaimer"
          component={DisclaimerScreen}
          options={{ title: t("disclaimer.title") }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
