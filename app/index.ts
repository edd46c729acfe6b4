import { Platform } from "react-native";
import { startApp } from "./App";
import { createPlatformServices } from "./src/services/platformServices";

const services = createPlatformServices();

if (Platform.OS !== "web") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading expo-notifications has side effects that the website must not run.
  const { createExpoPushGateway } = require("./src/services/expoPushGateway");
  services.push = createExpoPushGateway();
}

startApp(services);
