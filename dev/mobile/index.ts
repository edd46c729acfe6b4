import { startApp } from "@jalon/app/App";
import { createPlatformServices } from "@jalon/app/src/services/platformServices";
import { Platform } from "react-native";
import { LocalPushGateway } from "./local-push-gateway";

function answerPermissionPrompt(): boolean {
  return Platform.OS !== "web" || window.confirm("Allow Jalon to send you notifications?");
}

startApp({ ...createPlatformServices(), push: new LocalPushGateway(answerPermissionPrompt) });
