import type { Localized } from "@jalon/contract";
import {
  AWARENESS_DATE,
  countDays,
  countFrom,
  EACH_FISCAL_YEAR,
  END_OF_PERIOD,
  FISCAL_YEAR_END,
  FISCAL_YEAR_START,
  repeatOnEvent,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { OWN_RECORDS } from "./meetings.ts";

/** The review is open for the whole financial year. */
export const ISC_REVIEW_EACH_YEAR = {
  kind: "record",
  title: {
    en: "Yearly review of the significant-control register",
    fr: "Révision annuelle du registre des particuliers ayant un contrôle important",
  },
  schedule: EACH_FISCAL_YEAR,
  opens: countFrom(FISCAL_YEAR_START),
  due: [countFrom(FISCAL_YEAR_END)],
  assumes: ["firstYearEnd", "leapYearEndsOn29"],
  filedWith: OWN_RECORDS,
} satisfies Partial<RuleEntry>;

/** For a jurisdiction where no source was found that states the opening day. */
export const ISC_REVIEW_MEASURED_FROM_YEAR_START = {
  ...ISC_REVIEW_EACH_YEAR,
  opens: undefined,
  due: [countFrom(FISCAL_YEAR_START, END_OF_PERIOD)],
} satisfies Partial<RuleEntry>;

export const ISC_UPDATE_IN_15_DAYS = {
  kind: "record",
  title: {
    en: "Record a change in significant control",
    fr: "Inscription d’un changement de contrôle important",
  },
  schedule: repeatOnEvent("isc_register_change"),
  due: [countFrom(AWARENESS_DATE, countDays(15))],
  filedWith: OWN_RECORDS,
} satisfies Partial<RuleEntry>;

export const ISC_REVIEW_SUMMARY: Localized = {
  en: "In every financial year the corporation checks that its register of individuals with significant control is complete and current.",
  fr: "À chaque exercice, la société vérifie que son registre des particuliers ayant un contrôle important est complet et à jour.",
};

export const ISC_UPDATE_SUMMARY: Localized = {
  en: "The corporation has 15 days from learning of new information to enter it in its significant-control register.",
  fr: "La société a 15 jours, à partir du moment où elle apprend un nouveau renseignement, pour le porter au registre du contrôle important.",
};

export const ISC_OFFENCE: Localized = {
  en: "Failing to keep the register is an offence. The amounts of the fines are unconfirmed.",
  fr: "Ne pas tenir le registre constitue une infraction. Le montant des amendes n’est pas confirmé.",
};
