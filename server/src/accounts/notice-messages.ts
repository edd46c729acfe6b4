import type { Language, Localized } from "@jalon/contract";
import type { MailContent } from "./messages.ts";

const en = {
  notices: {
    passwordChanged: {
      subject: "Your Jalon password was changed",
      text: "The password of your Jalon account was changed, and your other devices were signed out.",
    },
    secondFactorEnabled: {
      subject: "Two-step sign-in was set up for Jalon",
      text: "A second sign-in step was set up for your Jalon account. It replaces any earlier method and recovery codes.",
    },
    secondFactorDisabled: {
      subject: "Two-step sign-in was turned off for Jalon",
      text: "Two-step sign-in was turned off for your Jalon account. Your password alone now signs you in.",
    },
    recoveryCodesReplaced: {
      subject: "Your Jalon recovery codes were replaced",
      text: "New recovery codes were created for your Jalon account. The old ones no longer work.",
    },
  },
  advice:
    "If this was you, there is nothing to do. If not, reset your password now, then check two-step sign-in in Settings:",
};

const fr: typeof en = {
  notices: {
    passwordChanged: {
      subject: "Votre mot de passe Jalon a été modifié",
      text: "Le mot de passe de votre compte Jalon a été modifié, et vos autres appareils ont été déconnectés.",
    },
    secondFactorEnabled: {
      subject: "La connexion en deux étapes de Jalon a été configurée",
      text: "Une deuxième étape de connexion a été configurée pour votre compte Jalon. Elle remplace la méthode et les codes de secours précédents, s’il y en avait.",
    },
    secondFactorDisabled: {
      subject: "La connexion en deux étapes de Jalon a été désactivée",
      text: "La connexion en deux étapes de votre compte Jalon a été désactivée. Votre mot de passe suffit maintenant pour vous connecter.",
    },
    recoveryCodesReplaced: {
      subject: "Vos codes de secours Jalon ont été remplacés",
      text: "De nouveaux codes de secours ont été créés pour votre compte Jalon. Les anciens ne fonctionnent plus.",
    },
  },
  advice:
    "Si ce changement vient de vous, vous n’avez rien à faire. Sinon, réinitialisez votre mot de passe maintenant, puis vérifiez la connexion en deux étapes dans les réglages\u00A0:",
};

const NOTICE_MESSAGES: Localized<typeof en> = { en, fr };

export type SecurityNotice = keyof typeof en.notices;

export function buildNoticeMail(notice: SecurityNotice, language: Language, publicUrl: string): MailContent {
  const { notices, advice } = NOTICE_MESSAGES[language];
  const { subject, text } = notices[notice];
  return { subject, paragraphs: [text, `${advice}\n${publicUrl}/forgot-password`] };
}
