import type * as en from "../en";

export const secondFactor: typeof en.secondFactor = {
  title: "Connexion en deux étapes",
  introduction:
    "Jalon demandera un code à 6 chiffres après votre mot de passe, qui ne suffira donc plus pour se connecter.",
  on: "Activée",
  off: "Désactivée",
  continue: "Continuer",
  methodLabel: "Où voulez-vous obtenir vos codes?",
  methods: { authenticator: "Application d’authentification", email: "Courriel", sms: "Texto" },
  methodHints: {
    authenticator: "Le choix le plus sûr. Une application de votre téléphone affiche le code.",
    email: "Envoyés à l’adresse de votre compte",
    sms: "Envoyés à un cellulaire du Canada ou des États-Unis",
  },
  phone: "Numéro de cellulaire",
  changeMethod: "Changer de méthode",
  enabled: "La connexion en deux étapes est activée.",
  authenticator: {
    scanTitle: "Balayez ce code",
    scanInstructions:
      "Dans votre application d’authentification, ajoutez un compte et pointez l’appareil photo ici.",
    qrCode: "Code QR pour votre application d’authentification",
    keyTitle: "Ou entrez cette clé",
    copyKey: "Copier la clé",
    openApp: "Ouvrir mon application d’authentification",
    noApp: "Aucune application d’authentification n’a été trouvée sur ce téléphone.",
  },
  copied: "Copié",
  copyFailed: "La copie a échoué. Sélectionnez plutôt le texte.",
  recovery: {
    title: "Conservez vos codes de secours",
    instructions:
      "Si vous ne pouvez pas obtenir de code, chacun de ceux-ci permet de vous connecter une fois. Gardez-les en lieu sûr\u00A0: ils ne seront plus affichés.",
    copy: "Copier les codes",
    saved: "Je les ai conservés",
    replace: "Renouveler les codes de secours",
    remaining_one: "{{count}} code restant",
    remaining_other: "{{count}} codes restants",
    replaceMessage: "Vos codes actuels cesseront de fonctionner.",
  },
  disable: {
    label: "Désactiver",
    title: "Désactiver la connexion en deux étapes?",
    message: "Votre mot de passe suffira pour vous connecter.",
    done: "La connexion en deux étapes est désactivée.",
  },
};
