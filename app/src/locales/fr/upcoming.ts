import type * as en from "../en";

export const upcoming: typeof en.upcoming = {
  title: "À venir",
  window: "Période",
  days: "{{dayCount}} jours",
  dueDate: "Échue le {{date}}",
  empty: "Aucune échéance dans les {{dayCount}} prochains jours.",
  emptyCategory: "Aucune échéance de cette catégorie dans les {{dayCount}} prochains jours.",
  emptyHint: "L’horizon de chaque société présente ses douze prochains mois.",
  incomplete:
    "Certaines échéances après le {{date}} ne sont pas enregistrées sur cet appareil. Elles s’afficheront à la prochaine mise à jour.",
  markDone_zero: "Marquer comme faites",
  markDone_one: "Marquer comme faite ({{count}})",
  markDone_other: "Marquer comme faites ({{count}})",
  selection: {
    start: "Sélectionner",
    all: "Tout sélectionner",
    month: "Échéances en {{month}}",
    section: "Tout le groupe\u00A0: {{title}}",
    count_one: "{{count}} sélectionnée",
    count_other: "{{count}} sélectionnées",
    meetingsSkipped_one: "{{count}} assemblée est exclue. Ouvrez-la pour inscrire la date de sa tenue.",
    meetingsSkipped_other:
      "{{count}} assemblées sont exclues. Ouvrez chacune pour inscrire la date de sa tenue.",
  },
  result: {
    done_one: "{{count}} échéance marquée comme faite",
    done_other: "{{count}} échéances marquées comme faites",
    filed_one: "Production confirmée pour {{count}} échéance",
    filed_other: "Production confirmée pour {{count}} échéances",
    not_filed_one: "{{count}} échéance est maintenant en retard",
    not_filed_other: "{{count}} échéances sont maintenant en retard",
    not_required_one: "{{count}} échéance marquée comme non requise",
    not_required_other: "{{count}} échéances marquées comme non requises",
    undo_one: "{{count}} échéance rouverte",
    undo_other: "{{count}} échéances rouvertes",
  },
  unconfirmed: {
    title: "Ont-elles été produites?",
    count_one: "{{count}} échéance passée à confirmer",
    count_other: "{{count}} échéances passées à confirmer",
    introduction:
      "Ces dates étaient déjà passées à leur arrivée dans votre calendrier; Jalon ne sait donc pas si elles ont été respectées. Sélectionnez-en une ou plusieurs, puis répondez.",
    answers: { filed: "Produites", not_filed: "Non produites", not_required: "Non requises" },
    notFiledTitle_one: "Marquer {{count}} échéance comme non produite?",
    notFiledTitle_other: "Marquer {{count}} échéances comme non produites?",
    notFiledMessage_one: "Elle sera en retard, et Jalon vous posera la question pour la période précédente.",
    notFiledMessage_other:
      "Elles seront en retard, et Jalon vous posera la question pour chaque période précédente.",
    empty: "Il ne reste rien à confirmer.",
    emptyCategory: "Rien à confirmer dans cette catégorie.",
  },
};
