import type { Authority, Localized } from "@jalon/contract";
import { type BusinessCalendar, createBusinessCalendar } from "../../business-days.ts";
import {
  BILINGUAL,
  hasAnswer,
  type Instrument,
  isIncorporatedIn,
  matchAny,
  repeatInBothLanguages,
} from "../../vocabulary/index.ts";
import { COMMON_HOLIDAYS, SAINT_JEAN_BAPTISTE_DAY } from "./holidays.ts";

export const REVENU_QUEBEC: Authority = {
  name: repeatInBothLanguages("Revenu Québec"),
  channel: { en: "My Account for businesses", fr: "Mon dossier pour les entreprises" },
  url: {
    en: "https://www.revenuquebec.ca/en/businesses/",
    fr: "https://www.revenuquebec.ca/fr/entreprises/",
  },
};

export const REVENU_QUEBEC_PAYMENT: Authority = {
  ...REVENU_QUEBEC,
  channel: {
    en: "My Account for businesses or a financial institution",
    fr: "Mon dossier pour les entreprises ou une institution financière",
  },
};

export const isBasedInQuebec = matchAny(isIncorporatedIn("QC"), hasAnswer("headOffice", "QC"));

/** `path` is relative to revenuquebec.ca. Where no French address is known, both languages use the English one. */
export function defineRevenuQuebecPage(id: string, title: Localized, path: Localized): Instrument {
  return {
    id,
    kind: "agency",
    title,
    reference: REVENU_QUEBEC.name,
    url: { en: `https://www.revenuquebec.ca${path.en}`, fr: `https://www.revenuquebec.ca${path.fr}` },
    officialLanguages: BILINGUAL,
  };
}

// Further closures (30 September, 31 December, 2 January) are omitted, which can only give an earlier date.
const CALENDAR = createBusinessCalendar([...COMMON_HOLIDAYS, SAINT_JEAN_BAPTISTE_DAY]);

export function getRevenuQuebecCalendar(): BusinessCalendar {
  return CALENDAR;
}
