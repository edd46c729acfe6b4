import type { Localized } from "@jalon/contract";
import type { MailMessage } from "../mail/mailer.ts";
import { CHALLENGE_LIFETIME_MINUTES } from "./challenges.ts";

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

export function toMailMessage(to: string, { subject, paragraphs }: MailContent): MailMessage {
  return { to, subject, text: paragraphs.join("\n\n") };
}

interface AccountMessages {
  signUpCode: (code: string) => MailContent;
  signInCode: (code: string) => MailContent;
  enrolmentCode: (code: string) => MailContent;
  smsCode: (code: string) => string;
  accountExists: (publicUrl: string) => MailContent;
  resetLink: (resetUrl: string) => MailContent;
  noAccount: (publicUrl: string) => MailContent;
}

const formatEnglishCode = (code: string): string =>
  `Your Jalon code is ${code}. It expires in ${CHALLENGE_LIFETIME_MINUTES} minutes.`;

const formatFrenchCode = (code: string): string =>
  `Votre code Jalon est ${code}. Il expire dans ${CHALLENGE_LIFETIME_MINUTES} minutes.`;

export const ACCOUNT_MESSAGES: Localized<AccountMessages> = {
  en: {
    signUpCode: (code) => ({
      subject: "Confirm your Jalon account",
      paragraphs: [
        formatEnglishCode(code),
        "If you did not sign up, ignore this email. No account will be created.",
      ],
    }),
    signInCode: (code) => ({
      subject: "Your Jalon sign-in code",
      paragraphs: [
        formatEnglishCode(code),
        "If you are not signing in, someone else knows your password. Change it in Settings.",
      ],
    }),
    enrolmentCode: (code) => ({
      subject: "Turn on two-step sign-in for Jalon",
      paragraphs: [formatEnglishCode(code), "If you did not ask for it, change your password in Settings."],
    }),
    smsCode: formatEnglishCode,
    accountExists: (publicUrl) => ({
      subject: "You already have a Jalon account",
      paragraphs: [
        "Someone tried to sign up with this address, which already has an account. Nothing has changed.",
        `To sign in:\n${publicUrl}/sign-in`,
        `If you forgot your password:\n${publicUrl}/forgot-password`,
      ],
    }),
    resetLink: (resetUrl) => ({
      subject: "Reset your Jalon password",
      paragraphs: [
        "Open this link to choose a new password. It works once and expires in an hour.",
        resetUrl,
        "If you did not ask for it, ignore this email. Your password has not changed.",
      ],
    }),
    noAccount: (publicUrl) => ({
      subject: "No Jalon account uses this address",
      paragraphs: [
        "Someone asked to reset a Jalon password for this address, which has no account. If it was not you, ignore this email.",
        `You may have signed up with another address. To create an account:\n${publicUrl}/sign-up`,
      ],
    }),
  },
  fr: {
    signUpCode: (code) => ({
      subject: "Confirmez votre compte Jalon",
      paragraphs: [
        formatFrenchCode(code),
        "Si vous n’avez pas demandé de compte, ignorez ce courriel. Aucun compte ne sera créé.",
      ],
    }),
    signInCode: (code) => ({
      subject: "Votre code de connexion Jalon",
      paragraphs: [
        formatFrenchCode(code),
        "Si cette connexion ne vient pas de vous, quelqu’un connaît votre mot de passe. Changez-le dans les réglages.",
      ],
    }),
    enrolmentCode: (code) => ({
      subject: "Activez la connexion en deux étapes de Jalon",
      paragraphs: [
        formatFrenchCode(code),
        "Si vous ne l’avez pas demandé, changez votre mot de passe dans les réglages.",
      ],
    }),
    smsCode: formatFrenchCode,
    accountExists: (publicUrl) => ({
      subject: "Vous avez déjà un compte Jalon",
      paragraphs: [
        "Quelqu’un a voulu créer un compte avec cette adresse, qui en a déjà un. Rien n’a changé.",
        `Pour vous connecter\u00A0:\n${publicUrl}/sign-in`,
        `Si vous avez oublié votre mot de passe\u00A0:\n${publicUrl}/forgot-password`,
      ],
    }),
    resetLink: (resetUrl) => ({
      subject: "Réinitialisez votre mot de passe Jalon",
      paragraphs: [
        "Ouvrez ce lien pour choisir un nouveau mot de passe. Il ne sert qu’une fois et expire dans une heure.",
        resetUrl,
        "Si vous ne l’avez pas demandé, ignorez ce courriel. Votre mot de passe n’a pas changé.",
      ],
    }),
    noAccount: (publicUrl) => ({
      subject: "Aucun compte Jalon n’utilise cette adresse",
      paragraphs: [
        "Quelqu’un a demandé de réinitialiser un mot de passe Jalon pour cette adresse, qui n’a pas de compte. Si ce n’était pas vous, ignorez ce courriel.",
        `Votre compte utilise peut-être une autre adresse. Pour en créer un\u00A0:\n${publicUrl}/sign-up`,
      ],
    }),
  },
};
