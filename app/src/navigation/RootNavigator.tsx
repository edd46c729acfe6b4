import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAutoSync } from "../hooks/useAutoSync";
import { useAppSelector } from "../hooks/useStore";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { CorporationDetailScreen } from "../screens/corporation/CorporationDetailScreen";
import {
  CorporationEditScreen,
  CorporationNewScreen,
} from "../screens/corporationForm/CorporationFormScreens";
import { DisclaimerScreen } from "../screens/disclaimer/DisclaimerScreen";
import { EventEditScreen, EventNewScreen } from "../screens/events/EventScreens";
import { ObligationDetailScreen } from "../screens/obligation/ObligationDetailScreen";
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
          <Stack.Screen
            name="CorporationNew"
            component={CorporationNewScreen}
            options={{ title: t("corporation.add") }}
          />
          <Stack.Screen
            name="CorporationEdit"
            component={CorporationEditScreen}
            options={{ title: t("corporation.edit") }}
          />
          <Stack.Screen
            name="CorporationDetail"
            component={CorporationDetailScreen}
            options={{ title: t("corporation.title") }}
          />
          <Stack.Screen name="EventNew" component={EventNewScreen} options={{ title: t("events.add") }} />
          <Stack.Screen name="EventEdit" component={EventEditScreen} options={{ title: t("events.edit") }} />
          <Stack.Screen
            name="ObligationDetail"
            component={ObligationDetailScreen}
            options={{ title: t("obligation.title") }}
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
