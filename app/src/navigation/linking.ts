import type { LinkingOptions } from "@react-navigation/native";
import type { RootStackParamList } from "./types";

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["jalon://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      SignUp: "sign-up",
      ForgotPassword: "forgot-password",
      ResetPassword: "reset-password",
      ChangePassword: "settings/password",
      SecondFactor: "settings/two-step",
      Disclaimer: "disclaimer",
      Tabs: { screens: { Corporations: "", Upcoming: "upcoming", Settings: "settings" } },
      Unconfirmed: "unconfirmed",
      Import: "import",
      CorporationNew: "corporations/new",
      CorporationEdit: "corporations/:id/edit",
      CorporationDetail: "corporations/:id",
      EventNew: "corporations/:id/events/new",
      EventEdit: "corporations/:id/events/:eventId",
      ObligationDetail: "obligations/:id",
    },
  },
};
