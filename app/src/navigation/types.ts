import type { EventType } from "@jalon/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Corporations: undefined;
  Upcoming: undefined;
  Settings: undefined;
};

export type CorporationTab = "horizon" | "events" | "profile";

export type CorporationFormSection =
  "identity" | "yearEnd" | "location" | "accounts" | "salesTax" | "payroll" | "incomeTax" | "numbers";

/** In the corporation and event routes, `id` is the corporation's id. */
export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: undefined;
  ChangePassword: undefined;
  SecondFactor: undefined;
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Unconfirmed: undefined;
  Import: undefined;
  CorporationNew: undefined;
  CorporationEdit: { id: string; section?: CorporationFormSection };
  CorporationDetail: { id: string; tab?: CorporationTab };
  EventNew: { id: string; type?: EventType };
  EventEdit: { id: string; eventId: string };
  ObligationDetail: { id: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
