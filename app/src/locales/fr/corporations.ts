import type * as en from "../en";

export const corporations: typeof en.corporations = {
  title: "Sociétés",
  search: "Chercher un nom ou un numéro",
  count_one: "{{count}} société",
  count_other: "{{count}} sociétés",
  sort: { label: "Trier par", deadline: "Échéance", name: "Nom" },
  archivedSection: "Archivées",
  archivedBadge: "Archivée",
  noDeadline: "Aucune échéance en attente",
  summary: {
    window: "{{dayCount}} prochains jours",
    minimum: "{{count}}+ échéances",
    dueSoon: "D’ici {{dayCount}} jours",
  },
  empty: {
    title: "Aucune société pour l’instant",
    message:
      "Indiquez son régime et sa date de constitution, puis sa fin d’exercice. Jalon détermine quoi produire, où et pour quand.",
    add: "Ajouter votre première société",
  },
  noMatch: {
    title: "Aucune société ne correspond",
    message: "Vérifiez l’orthographe ou essayez une partie du nom.",
  },
};
