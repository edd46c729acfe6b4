import type * as en from "../en";

export const offline: typeof en.offline = {
  title: "Vous êtes hors ligne",
  lastUpdated: "Hors ligne, dernière mise à jour le {{time}}",
  syncFailed: "Actualisation impossible, dernière mise à jour le {{time}}",
  notCached: "Ce contenu n’est pas enregistré sur cet appareil. Il s’affichera au retour de la connexion.",
};
