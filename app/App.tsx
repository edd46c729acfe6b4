import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PlatformServicesContext } from "./src/hooks/usePlatformServices";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { GestureRoot } from "./src/navigation/GestureRoot";
import type { PlatformServices } from "./src/services/platformServices";
import { reloadOnTokenChange } from "./src/services/tokenStore";
import { type AppStore, createAppStore } from "./src/store/createAppStore";

interface AppProps {
  services: PlatformServices;
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactElement {
  return (
    <PlatformServicesContext value={services}>
      <Provider store={store}>
        <GestureRoot>
          <SafeAreaProvider>
            <AppNavigation />
          </SafeAreaProvider>
        </GestureRoot>
      </Provider>
    </PlatformServicesContext>
  );
}

/** Starts the app with the `services` that the entry point chose. */
export function startApp(services: PlatformServices): void {
  void SplashScreen.preventAutoHideAsync();
  if (Platform.OS === "web") reloadOnTokenChange();
  const store = createAppStore(services);
  registerRootComponent(() => <App services={services} store={store} />);
}
