import type * as en from "../en";

export const settings: typeof en.settings = {
  title: "Réglages",
  version: "Jalon {{version}}",
  reminders: {
    title: "Rappels",
    email: "Rappels par courriel",
    alwaysOn: "Toujours activés",
    failedTitle: "Le courriel du {{date}} n’a pas pu être livré",
    failedMessage:
      "Il a été refusé pour {{email}}. Vérifiez que cette boîte accepte les courriels, et consultez vos échéances dans À venir.",
    leadDays: "Jours de préavis",
    leadDaysHint: "Combien de temps avant chaque échéance vous recevez un rappel",
    leadDay_zero: "Le jour même",
    leadDay_one: "{{count}} jour",
    leadDay_other: "{{count}} jours",
    keepOne: "Gardez au moins un préavis. Choisissez-en un autre avant de retirer celui-ci.",
  },
  feed: {
    title: "Flux de calendrier",
    subscribe: "S’abonner pour toutes les sociétés",
    subscribeHint: "Chaque échéance dans Calendrier d’Apple, Google Agenda ou Outlook",
    replaced: "Le flux a une nouvelle adresse. Abonnez-vous de nouveau pour l’utiliser.",
  },
  display: {
    title: "Langue et apparence",
    language: "Langue de l’interface",
    languageHint: "Sert aussi aux courriels et aux flux de calendrier",
    deviceLanguage: "Appareil",
    citationLanguage: "Langue des citations",
    citationLanguageHint: "La langue dans laquelle les sources s’affichent",
    theme: "Thème",
    themes: { system: "Système", light: "Clair", dark: "Sombre" },
  },
  account: { title: "Compte", hint: "Le même compte sert dans l’application et sur le site Web" },
  signOut: {
    label: "Se déconnecter",
    offlineTitle: "Vous déconnecter hors ligne?",
    offlineMessage:
      "Vos calendriers seront retirés de cet appareil, et il vous faudra un accès Internet pour vous reconnecter.",
  },
};
