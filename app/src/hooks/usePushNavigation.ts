import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { usePlatformServices } from "./usePlatformServices";

/** Opens the obligation of a tapped notification, or Upcoming for a summary. A tap while signed out waits for sign-in. */
export function usePushNavigation(isSignedIn: boolean): void {
  const { push } = usePlatformServices();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isSignedIn) return;
    return push?.subscribeToTaps((obligationId) => {
      if (obligationId === null) navigation.navigate("Tabs", { screen: "Upcoming" }, { pop: true });
      else navigation.navigate("ObligationDetail", { id: obligationId });
    });
  }, [isSignedIn, navigation, push]);
}
