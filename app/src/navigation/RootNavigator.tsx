import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAutoSync } from "../hooks/useAutoSync";
import { usePushNavigation } from "../hooks/usePushNavigation";
import { useAppSelector } from "../hooks/useStore";
import { ChangePasswordScreen } from "../screens/account/ChangePasswordScreen";
import { SecondFactorScreen } from "../screens/account/SecondFactorScreen";
import { ForgotPasswordScreen } from "../screens/auth/ForgotPasswordScreen";
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import { CorporationDetailScreen } from "../screens/corporation/CorporationDetailScreen";
import {
  CorporationEditScreen,
  CorporationNewScreen,
} from "../screens/corporationForm/CorporationFormScreens";
import { DisclaimerScreen } from "../screens/disclaimer/DisclaimerScreen";
import { EventEditScreen, EventNewScreen } from "../screens/events/EventScreens";
import { ImportScreen } from "../screens/import/ImportScreen";
import { ObligationDetailScreen } from "../screens/obligation/ObligationDetailScreen";
import { UnconfirmedScreen } from "../screens/upcoming/UnconfirmedScreen";
import { SUPPORTS_FILES } from "../services/files";
import { selectIsSignedIn } from "../store/selectors";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useAutoSync();
  usePushNavigation(isSignedIn);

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
          {SUPPORTS_FILES && (
            <Stack.Screen
              name="Import"
              component={ImportScreen}
              options={{ title: t("spreadsheets.title") }}
            />
          )}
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
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
            options={{ title: t("account.password.title") }}
          />
          <Stack.Screen
            name="SecondFactor"
            component={SecondFactorScreen}
            options={{ title: t("secondFactor.title") }}
          />
        </Stack.Group>
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t("signIn.title"), animation: "fade" }}
        />
      )}
      {Platform.OS === "web" && !isSignedIn && (
        <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: t("signIn.createAccount") }} />
      )}
      {/* A mailed reset link can open in a browser that is signed in. */}
      {Platform.OS === "web" && (
        <Stack.Group>
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
            options={{ title: t("account.forgot.title") }}
          />
          <Stack.Screen
            name="ResetPassword"
            component={ResetPasswordScreen}
            options={{ title: t("account.reset.title") }}
          />
        </Stack.Group>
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
