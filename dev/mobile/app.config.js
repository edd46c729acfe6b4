// Expo transpiles only this file, so the app's TypeScript config needs a require hook.
import "tsx/cjs";
import { createConfig } from "@jalon/app/app.config";

export default createConfig("../../app/assets");
