import type { Authority } from "@jalon/contract";
import {
  BILINGUAL,
  citeSection,
  citeTopic,
  type Instrument,
  repeatInBothLanguages,
} from "../../vocabulary/index.ts";
import { defineFederalInstrument } from "../shared/publishers.ts";

export const ACT = defineFederalInstrument({
  id: "fed.cbca",
  kind: "statute",
  title: { en: "Canada Business Corporations Act", fr: "Loi canadienne sur les sociétés par actions" },
  reference: { en: "R.S.C. 1985, c. C-44", fr: "L.R.C. (1985), ch. C-44" },
  justiceLawsId: repeatInBothLanguages("C-44"),
});

export const REGISTRY = {
  name: repeatInBothLanguages("Corporations Canada"),
  channel: { en: "Online Filing Centre", fr: "Centre de dépôt en ligne" },
  url: {
    en: "https://ised-isde.canada.ca/site/corporations-canada/en",
    fr: "https://ised-isde.canada.ca/site/corporations-canada/fr",
  },
} satisfies Authority;

// The French policy was not read; the registry's French compliance guide states the same period.
export const ANNUAL_FILINGS_POLICY: Instrument = {
  id: "fed.annual-filings-policy",
  kind: "agency",
  title: { en: "Policy on annual filings", fr: "Maintenir votre société en conformité" },
  reference: REGISTRY.name,
  url: {
    en: `${REGISTRY.url.en}/business-corporations/policy-annual-filings-canada-business-corporations-act`,
    fr: "https://www.ic.gc.ca/eic/site/cd-dgc.nsf/fra/h_cs03934.html",
  },
  officialLanguages: BILINGUAL,
};

// That guide predates the significant-control filing, so this part is cited in English only.
const ISC_FILING_POLICY: Instrument = {
  ...ANNUAL_FILINGS_POLICY,
  title: {
    en: "Policy on annual filings (individuals with significant control)",
    fr: "Policy on annual filings (particuliers ayant un contrôle important)",
  },
  url: repeatInBothLanguages(ANNUAL_FILINGS_POLICY.url.en),
};

export const ISC_FILING_SECTION = citeSection(ACT, "21.21(1)", {
  grade: "A",
  summary: {
    en: "Information on individuals with significant control goes to the Director every year, and within 15 days of a change being entered in the register.",
    fr: "Les renseignements sur les particuliers ayant un contrôle important sont transmis au directeur chaque année, et dans les 15 jours de l’inscription d’un changement au registre.",
  },
  passage: {
    en: { start: "A corporation to which", end: "form that the Director fixes." },
    fr: { start: "La société assujettie", end: "forme établie par le directeur." },
  },
});

export const ISC_FILING_STATEMENT = citeTopic(ISC_FILING_POLICY, "significant-control", {
  carriedRuleCode: "fed.isc-annual-filing",
  grade: "A",
  summary: {
    en: "Corporations Canada takes the yearly significant-control filing with the annual return, in the same 60 days.",
    fr: "Corporations Canada reçoit le dépôt annuel sur le contrôle important avec le rapport annuel, dans le même délai de 60 jours.",
  },
  passage: { en: { start: "Since January 22, 2024, corporations under", end: "anniversary date)." } },
});
