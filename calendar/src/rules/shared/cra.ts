import type { Authority } from "@jalon/contract";
import { type BusinessCalendar, createBusinessCalendar } from "../../business-days.ts";
import type { Facts } from "../../facts.ts";
import { repeatInBothLanguages } from "../../vocabulary/index.ts";
import {
  BOXING_DAY,
  CIVIC_HOLIDAY,
  COMMON_HOLIDAYS,
  REMEMBRANCE_DAY,
  SAINT_JEAN_BAPTISTE_DAY,
  TRUTH_AND_RECONCILIATION_DAY,
} from "./holidays.ts";
import { defineFederalInstrument } from "./publishers.ts";

export const CRA: Authority = {
  name: { en: "Canada Revenue Agency", fr: "Agence du revenu du Canada" },
  channel: { en: "My Business Account", fr: "Mon dossier d’entreprise" },
  url: {
    en: "https://www.canada.ca/en/revenue-agency/services/e-services/digital-services-businesses/business-account.html",
    fr: "https://www.canada.ca/fr/agence-revenu/services/services-electroniques/services-numeriques-entreprises/dossier-entreprise.html",
  },
};

export const CRA_PAYMENT: Authority = {
  ...CRA,
  channel: {
    en: "My Business Account or a financial institution",
    fr: "Mon dossier d’entreprise ou une institution financière",
  },
};

export const INCOME_TAX_ACT = defineFederalInstrument({
  id: "cra.ita",
  kind: "statute",
  title: { en: "Income Tax Act", fr: "Loi de l’impôt sur le revenu" },
  reference: { en: "R.S.C. 1985, c. 1 (5th Supp.)", fr: "L.R.C. (1985), ch. 1 (5e suppl.)" },
  justiceLawsId: repeatInBothLanguages("I-3.3"),
});

export const INCOME_TAX_REGULATIONS = defineFederalInstrument({
  id: "cra.itr",
  kind: "regulation",
  title: { en: "Income Tax Regulations", fr: "Règlement de l’impôt sur le revenu" },
  reference: { en: "C.R.C., c. 945", fr: "C.R.C., ch. 945" },
  justiceLawsId: { en: "C.R.C.,_c._945", fr: "C.R.C.,_ch._945" },
});

const NATIONAL_HOLIDAYS = [...COMMON_HOLIDAYS, TRUTH_AND_RECONCILIATION_DAY, REMEMBRANCE_DAY, BOXING_DAY];
const NATIONAL_CALENDAR = createBusinessCalendar(NATIONAL_HOLIDAYS);
const QUEBEC_CALENDAR = createBusinessCalendar([...NATIONAL_HOLIDAYS, SAINT_JEAN_BAPTISTE_DAY]);
const CIVIC_HOLIDAY_CALENDAR = createBusinessCalendar([...NATIONAL_HOLIDAYS, CIVIC_HOLIDAY]);

/** Regional holidays follow the head office. Omitting one can only give an earlier date. */
export function getCraCalendar({ profile }: Facts): BusinessCalendar {
  if (profile.headOffice === undefined || profile.headOffice === "YT") return NATIONAL_CALENDAR;
  return profile.headOffice === "QC" ? QUEBEC_CALENDAR : CIVIC_HOLIDAY_CALENDAR;
}
