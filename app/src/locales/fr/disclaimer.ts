import type * as en from "../en";

export const disclaimer: typeof en.disclaimer = {
  title: "Avertissement",
  readInFull: "Lire l’avertissement complet",
};
