import type * as en from "../en";

export const offline: typeof en.offline = {
  title: "Vous êtes hors ligne",
  lastUpdated: "Hors ligne, mis à jour le {{time}}",
  syncFailed: "Actualisation impossible, mis à jour le {{time}}",
  notCached: "Ce contenu n’est pas enregistré sur cet appareil. Il s’affichera au retour de la connexion.",
};
