import type * as en from "../en";

export const account: typeof en.account = {
  security: "Sécurité",
  backToSignIn: "Retour à la connexion",
  signUp: {
    submit: "Créer le compte",
    instructions:
      "Nous avons envoyé un code à {{email}}. Si cette adresse a déjà un compte, le courriel vous l’indique et ne contient aucun code.",
    created: "Compte créé. Le même courriel et le même mot de passe servent dans l’application mobile.",
  },
  forgot: {
    title: "Réinitialiser le mot de passe",
    instructions:
      "Entrez le courriel de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.",
    submit: "Envoyer le lien",
    resend: "Envoyer de nouveau",
    sentTitle: "Consultez vos courriels",
    sent: "Nous avons écrit à {{email}}. Si cette adresse a un compte, le message contient un lien valide pendant une heure.",
  },
  reset: {
    title: "Choisir un nouveau mot de passe",
    submit: "Enregistrer le mot de passe",
    requestNewLink: "Obtenir un nouveau lien",
    done: "Toutes vos sessions ont pris fin. Connectez-vous avec votre nouveau mot de passe, ici ou dans l’application mobile.",
  },
  password: {
    title: "Changer le mot de passe",
    hint: "Vous déconnecte de vos autres appareils",
    current: "Mot de passe actuel",
    new: "Nouveau mot de passe",
    rule: "Au moins 10 caractères. Quelques mots font l’affaire.",
    consequence: "Votre session reste ouverte ici et prend fin sur tous vos autres appareils.",
    changed: "Mot de passe changé",
  },
  download: {
    label: "Télécharger mes données",
    hint: "Tout ce que Jalon détient sur vous, en un fichier JSON",
    websiteHint: "Ouvre le site Web",
    pending: "Préparation du fichier…",
  },
  delete: {
    label: "Supprimer mon compte",
    hint: "Avec toutes ses sociétés",
    title: "Supprimer votre compte?",
    message:
      "Vos sociétés, échéances, événements et flux de calendrier seront supprimés, et les rappels cesseront. Cette action est irréversible.",
    deleted: "Votre compte a été supprimé.",
  },
};
