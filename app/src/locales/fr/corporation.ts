import type * as en from "../en";

export const corporation: typeof en.corporation = {
  title: "Société",
  add: "Ajouter une société",
  edit: "Modifier le profil",
  saved: "Profil enregistré",
  tabs: { horizon: "Horizon", events: "Événements", profile: "Profil" },
  archive: {
    action: "Archiver la société",
    hint: "Arrête ses rappels et son flux de calendrier, et conserve son historique.",
    restore: "Restaurer la société",
    restoreHint: "Relance ses rappels et son flux de calendrier.",
    archived: "Société archivée",
    restored: "Société restaurée",
    subtitle: "{{jurisdiction}} · Archivée",
    stateTitle: "Cette société est archivée",
    stateMessage: "Ses rappels et son flux de calendrier sont arrêtés. Son historique est conservé.",
  },
  delegation: {
    title: "Quelqu’un d’autre s’en occupe",
    added: "Quelqu’un d’autre s’en occupe : {{title}}",
    removed: "De retour au calendrier : {{title}}",
    takeBack: "Remettre au calendrier",
  },
  feed: {
    action: "Régénérer l’adresse du flux",
    hint: "Utile si l’adresse du calendrier a été transmise par erreur.",
    title: "Régénérer l’adresse du flux?",
    message:
      "L’ancienne adresse cessera de fonctionner : chaque calendrier qui l’utilise devra s’abonner de nouveau.",
    confirm: "Régénérer",
    replaced: "Le flux a une nouvelle adresse. Abonnez-vous de nouveau dans l’onglet Horizon.",
  },
  delete: {
    action: "Supprimer la société",
    title: "Supprimer cette société?",
    message:
      "Ses échéances, son historique et ses événements seront supprimés pour de bon. Pour garder l’historique, archivez-la plutôt dans l’onglet Profil.",
    nameLabel: "Tapez son nom pour confirmer",
    deleted: "Société supprimée : {{name}}",
  },
};
