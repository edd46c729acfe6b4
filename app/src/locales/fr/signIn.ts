import type * as en from "../en";

export const signIn: typeof en.signIn = {
  title: "Connexion",
  tagline: "Quoi produire, où et pour quand",
  email: "Courriel",
  password: "Mot de passe",
  submit: "Se connecter",
  incorrect: "Courriel ou mot de passe incorrect",
  forgotPassword: "Mot de passe oublié?",
  createAccount: "Créer un compte",
  code: {
    heading: "Entrez votre code",
    label: "Code à 6 chiffres",
    instructions: {
      email: "Nous avons envoyé un code à {{email}}.",
      sms: "Nous avons envoyé un code par texto à votre téléphone.",
      authenticator: "Ouvrez votre application d’authentification et entrez le code affiché pour Jalon.",
    },
    incomplete: "Entrez les 6 chiffres.",
    incorrect: "Code incorrect ou expiré",
    verify: "Vérifier",
    resend: "Envoyer un nouveau code",
    resent: "Un nouveau code vous a été envoyé.",
    restart: "Après cinq essais ou dix minutes, revenez en arrière et recommencez.",
  },
  recovery: {
    title: "Utiliser un code de secours",
    message:
      "Entrez l’un des codes conservés à l’activation de la connexion en deux étapes. Chacun ne sert qu’une fois.",
    label: "Code de secours",
  },
};
