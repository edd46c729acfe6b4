import type * as en from "../en";

export const errors: typeof en.errors = {
  offline: "Impossible de joindre Jalon. Vérifiez votre connexion et réessayez.",
  sessionExpired: "Votre session a pris fin. Connectez-vous de nouveau.",
  notFound: "Cet élément n’existe plus. Il a peut-être été supprimé.",
  throttled: "Trop de tentatives. Attendez quelques minutes et réessayez.",
  mailUnavailable:
    "Le message n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez dans quelques minutes.",
  unexpected: "Une erreur s’est produite. Réessayez dans un instant.",
};
