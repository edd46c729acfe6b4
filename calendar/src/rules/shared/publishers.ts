import type { Localized } from "@jalon/contract";
import { BILINGUAL, type Instrument } from "../../vocabulary/index.ts";

type LegislationKind = "statute" | "regulation";

const JUSTICE_LAWS_PATHS: Record<LegislationKind, Localized> = {
  statute: { en: "eng/acts", fr: "fra/lois" },
  regulation: { en: "eng/regulations", fr: "fra/reglements" },
};

const LEGIS_QUEBEC_PATHS: Record<LegislationKind, Localized> = {
  statute: { en: "en/document/cs", fr: "fr/document/lc" },
  regulation: { en: "en/document/cr", fr: "fr/document/rc" },
};

export const ONTARIO_CREDIT: Localized = {
  en: "© King’s Printer for Ontario",
  fr: "© Imprimeur du Roi pour l’Ontario",
};

interface Legislation {
  id: string;
  kind: LegislationKind;
  title: Localized;
}

export function defineFederalInstrument(
  instrument: Legislation & { reference: Localized; justiceLawsId: Localized },
): Instrument {
  const path = JUSTICE_LAWS_PATHS[instrument.kind];
  return {
    ...instrument,
    officialLanguages: BILINGUAL,
    url: {
      en: `https://laws-lois.justice.gc.ca/${path.en}/${instrument.justiceLawsId.en}/`,
      fr: `https://laws-lois.justice.gc.ca/${path.fr}/${instrument.justiceLawsId.fr}/`,
    },
    credit: { en: "Open Government Licence – Canada", fr: "Licence du gouvernement ouvert – Canada" },
    formatSectionSuffix: (sectionNumber) => `section-${sectionNumber}.html`,
  };
}

export function defineQuebecInstrument({
  chapter,
  ...instrument
}: Legislation & { chapter: string }): Instrument {
  const path = LEGIS_QUEBEC_PATHS[instrument.kind];
  return {
    ...instrument,
    reference: { en: `CQLR c. ${chapter}`, fr: `RLRQ, c. ${chapter}` },
    officialLanguages: BILINGUAL,
    url: {
      en: encodeURI(`https://www.legisquebec.gouv.qc.ca/${path.en}/${chapter}`),
      fr: encodeURI(`https://www.legisquebec.gouv.qc.ca/${path.fr}/${chapter}`),
    },
    formatSectionSuffix: (sectionNumber) => `#se:${sectionNumber.replaceAll(".", "_").toLowerCase()}`,
  };
}

export function defineOntarioStatute(statute: {
  id: string;
  title: Localized;
  chapter: string;
  eLawsId: string;
}): Instrument {
  const { id, title, chapter, eLawsId } = statute;
  return {
    id,
    kind: "statute",
    title,
    reference: { en: `R.S.O. 1990, c. ${chapter}`, fr: `L.R.O. 1990, chap. ${chapter}` },
    officialLanguages: BILINGUAL,
    url: {
      en: `https://www.ontario.ca/laws/statute/${eLawsId}`,
      fr: `https://www.ontario.ca/fr/lois/loi/${eLawsId}`,
    },
    credit: ONTARIO_CREDIT,
  };
}
