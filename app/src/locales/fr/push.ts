import type * as en from "../en";

export const push: typeof en.push = {
  label: "Notifications poussées",
  hint: "En plus du courriel, les mêmes matins",
  phoneOnly: "Offertes dans l’application mobile",
  denied:
    "Les notifications de Jalon ne sont pas autorisées sur cet appareil. Les rappels par courriel continuent.",
  openSettings: "Ouvrir les réglages du système",
  settingsInstructions:
    "Dans les réglages de cet appareil, autorisez les notifications de Jalon, puis réessayez.",
};
