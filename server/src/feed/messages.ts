import type { Localized } from "@jalon/contract";

const en = {
  allCorporations: "All corporations",
  formatDone: (summary: string): string => `✓ Done: ${summary}`,
  formatNotRequired: (summary: string): string => `✓ Not required: ${summary}`,
  formatSource: (citation: string): string => `Source: ${citation}`,
  page: {
    title: "Subscribe in your calendar",
    introduction: "Each deadline becomes an all-day event, which follows your changes in Jalon.",
    subscribe: "Open in Calendar",
    address: "Calendar address",
    copy: "Copy address",
    copied: "Address copied",
    privacy: "Anyone who has this address can see these deadlines. You can regenerate it in Jalon.",
    helpTitle: "If nothing opens",
    help: [
      {
        product: "Apple Calendar",
        steps: "Choose Calendars, Add Calendar, Add Subscription Calendar, and paste the address.",
      },
      {
        product: "Google Calendar",
        steps: "On a computer, choose + beside Other calendars, then From URL, and paste the address.",
      },
      { product: "Outlook", steps: "Choose Add calendar, then Subscribe from web, and paste the address." },
    ],
    delay: "A calendar can take a day or more to show a change.",
  },
  notFoundPage: {
    title: "This calendar address no longer works",
    introduction: "It was regenerated, or its corporation was deleted. Open Jalon to subscribe again.",
    open: "Open Jalon",
  },
};

const fr: typeof en = {
  allCorporations: "Toutes les sociétés",
  formatDone: (summary) => `✓ Fait\u00a0: ${summary}`,
  formatNotRequired: (summary) => `✓ Non requis\u00a0: ${summary}`,
  formatSource: (citation) => `Source\u00a0: ${citation}`,
  page: {
    title: "S’abonner dans votre calendrier",
    introduction: "Chaque échéance devient un événement d’une journée, qui suit vos changements dans Jalon.",
    subscribe: "Ouvrir dans Calendrier",
    address: "Adresse du calendrier",
    copy: "Copier l’adresse",
    copied: "Adresse copiée",
    privacy: "Quiconque a cette adresse peut voir ces échéances. Vous pouvez la régénérer dans Jalon.",
    helpTitle: "Si rien ne s’ouvre",
    help: [
      {
        product: "Calendrier d’Apple",
        steps: "Dans Calendriers, ajoutez un calendrier avec abonnement, puis collez l’adresse.",
      },
      {
        product: "Google Agenda",
        steps:
          "Sur un ordinateur, choisissez + à côté d’Autres agendas, puis À partir de l’URL, et collez l’adresse.",
      },
      {
        product: "Outlook",
        steps: "Choisissez Ajouter un calendrier, puis S’abonner à partir du Web, et collez l’adresse.",
      },
    ],
    delay: "Un calendrier peut mettre un jour ou plus à afficher un changement.",
  },
  notFoundPage: {
    title: "Cette adresse de calendrier ne fonctionne plus",
    introduction:
      "Elle a été régénérée, ou sa société a été supprimée. Ouvrez Jalon pour vous abonner de nouveau.",
    open: "Ouvrir Jalon",
  },
};

export const FEED_MESSAGES: Localized<typeof en> = { en, fr };
