import type { Language, Localized } from "./language.ts";

/** Validation problems. Schemas report the key; the form and the API translate it with `describeProblem`. */
const PROBLEM_MESSAGES = {
  required: { en: "This is required.", fr: "Ce champ est obligatoire." },
  wrong_type: { en: "This is not the right kind of value.", fr: "Ce type de valeur n’est pas accepté." },
  unknown_choice: { en: "Choose one of the listed options.", fr: "Choisissez l’une des options proposées." },
  duplicate_choice: { en: "The same choice appears twice.", fr: "Le même choix figure deux fois." },
  too_long: { en: "This is too long.", fr: "Ce texte est trop long." },
  too_many: { en: "There are too many items.", fr: "Il y a trop d’éléments." },
  out_of_range: { en: "This number is out of range.", fr: "Ce nombre est hors limites." },
  invalid_character: {
    en: "This contains a character that cannot be saved.",
    fr: "Ce texte contient un caractère impossible à enregistrer.",
  },
  invalid_id: { en: "This is not a valid id.", fr: "Cet identifiant n’est pas valide." },
  invalid_date: {
    en: "Enter a real date, as YYYY-MM-DD.",
    fr: "Entrez une date réelle, sous la forme AAAA-MM-JJ.",
  },
  date_too_early: { en: "Enter a date in 1800 or later.", fr: "Entrez une date de 1800 ou après." },
  date_in_future: { en: "The date cannot be in the future.", fr: "La date ne peut pas être dans le futur." },
  date_before_incorporation: {
    en: "The date cannot be before incorporation.",
    fr: "La date ne peut pas précéder la constitution.",
  },
  invalid_year_end: { en: "That month has no such day.", fr: "Ce jour n’existe pas dans ce mois." },
  leap_day_year_end: {
    en: "29 February is not a day of every year. Enter 28 for the end of February.",
    fr: "Le 29 février ne revient pas chaque année. Entrez 28 pour la fin de février.",
  },
  invalid_first_year_end: {
    en: "The first year must end on the fiscal year end, within 53 weeks of incorporation.",
    fr: "Le premier exercice doit se terminer à la date de fin d’exercice, dans les 53 semaines suivant la constitution.",
  },
  invalid_meeting_year_end: {
    en: "Choose a year end of this corporation that comes before the meeting.",
    fr: "Choisissez une fin d’exercice de la société qui précède l’assemblée.",
  },
  invalid_business_number: {
    en: "A business number has 9 digits.",
    fr: "Le numéro d’entreprise compte 9 chiffres.",
  },
  invalid_neq: { en: "An NEQ has 10 digits.", fr: "Le NEQ compte 10 chiffres." },
  invalid_email: { en: "Enter a valid email address.", fr: "Entrez une adresse courriel valide." },
  invalid_phone: { en: "Enter a 10-digit phone number.", fr: "Entrez un numéro de téléphone à 10 chiffres." },
  password_too_short: { en: "Use at least 10 characters.", fr: "Utilisez au moins 10 caractères." },
  code_incorrect: { en: "Code incorrect or expired", fr: "Code incorrect ou expiré" },
  link_expired: {
    en: "This link has expired or was already used.",
    fr: "Ce lien a expiré ou a déjà été utilisé.",
  },
  password_incorrect: { en: "Password incorrect", fr: "Mot de passe incorrect" },
} satisfies Record<string, Localized>;

export type Problem = keyof typeof PROBLEM_MESSAGES;

export function isProblem(text: string): text is Problem {
  return Object.hasOwn(PROBLEM_MESSAGES, text);
}

export function describeProblem(problem: Problem, language: Language): string {
  return PROBLEM_MESSAGES[problem][language];
}
