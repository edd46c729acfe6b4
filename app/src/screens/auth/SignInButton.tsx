import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { Button } from "../../components/common";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsSignedIn } from "../../store/selectors";

/** Replaces the whole stack with Sign in, or with the tabs if this browser is signed in. */
export function SignInButton(props: Pick<ComponentProps<typeof Button>, "label" | "variant">): ReactElement {
  const navigation = useNavigation();
  const name = useAppSelector(selectIsSignedIn) ? "Tabs" : "SignIn";
  return <Button {...props} onPress={() => navigation.reset({ routes: [{ name }] })} />;
}
