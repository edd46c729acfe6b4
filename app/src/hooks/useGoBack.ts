import { StackActions, useNavigation } from "@react-navigation/native";
import { selectIsSignedIn } from "../store/selectors";
import { useAppSelector } from "./useStore";

/** Returns a back action that opens the first screen when a link left nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(isSignedIn ? "Tabs" : "SignIn"));
  };
}
