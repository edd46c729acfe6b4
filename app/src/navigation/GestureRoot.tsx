import type { ReactElement } from "react";
import { Platform } from "react-native";
import type * as GestureHandler from "react-native-gesture-handler";

/** A browser has its own navigation gestures, and a top-level import would add 50 KB to its bundle. */
export function GestureRoot({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== "web") {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { GestureHandlerRootView } = require("react-native-gesture-handler") as typeof GestureHandler;
    return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
  }
  return children;
}
