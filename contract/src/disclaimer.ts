import type { Localized } from "./language.ts";

/** The informational-tool disclaimer, shared by the app, reminder mail and calendar feeds. */
export const DISCLAIMER: { line: Localized; short: Localized; paragraphs: Localized<string[]> } = {
  line: {
    en: "Information only, not professional advice.",
    fr: "Information seulement, pas un avis professionnel.",
  },
  short: {
    en: "Jalon is an informational tool, not professional advice. Confirm your obligations with a qualified professional.",
    fr: "Jalon est un outil d’information et ne donne aucun avis professionnel. Confirmez vos obligations auprès d’un professionnel qualifié.",
  },
  paragraphs: {
    en: [
      "Jalon is an informational tool. It gives no legal, tax or accounting advice. Confirm your obligations with a qualified professional.",
      "It states dates and cites their sources. It does not interpret them, does not file for you and never holds a government credential.",
      "Dates are worked out from the profile and events that you enter, so a wrong or missing answer can give a wrong date. Some duties are outside the calendar: see “Not covered” for each corporation.",
      "The rules were researched by an AI model from public sources, and no lawyer has reviewed them. Each deadline shows how far it was checked. Laws change, and the official text or the authority’s own notice prevails.",
    ],
    fr: [
      "Jalon est un outil d’information. Il ne donne aucun avis juridique, fiscal ou comptable. Confirmez vos obligations auprès d’un professionnel qualifié.",
      "Il indique des dates et en cite les sources. Il ne les interprète pas, ne produit rien à votre place et ne conserve aucun identifiant gouvernemental.",
      "Les dates sont calculées d’après le profil et les événements que vous inscrivez; une réponse erronée ou manquante peut donc fausser une date. Certaines obligations ne figurent pas au calendrier : voyez « Non couvert » pour chaque société.",
      "Les règles sont issues de recherches faites par un modèle d’IA dans des sources publiques, et aucun avocat ne les a révisées. Chaque échéance indique son degré de vérification. Les lois changent, et le texte officiel ou l’avis de l’autorité prévaut.",
    ],
  },
};
