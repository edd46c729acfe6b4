// Expo transpiles only this file, so the app's TypeScript config needs a require hook.
import "tsx/cjs";

export { default } from "@jalon/app/app.config";
