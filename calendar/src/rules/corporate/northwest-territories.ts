import { BILINGUAL, defineRules, repeatInBothLanguages } from "../../vocabulary/index.ts";
import { defineTerritorialRules } from "../shared/territorial-act.ts";

export const NORTHWEST_TERRITORIES_RULES = defineRules(
  { jurisdiction: "NT", category: "corporate", checkedOn: "2027-01-07" },
  defineTerritorialRules({
    jurisdiction: "NT",
    grade: "A",
    act: {
      id: "nt.bca",
      kind: "statute",
      title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
      reference: { en: "SNWT 1996, c. 19", fr: "LTN-O 1996, ch. 19" },
      url: repeatInBothLanguages("https://gnwt.ca/resources/legislation"),
      officialLanguages: BILINGUAL,
    },
    registry: {
      name: {
        en: "Northwest Territories Corporate Registries",
        fr: "Registre des sociétés des Territoires du Nord-Ouest",
      },
      channel: { en: "On the prescribed form", fr: "Sur le formulaire prescrit" },
      url: repeatInBothLanguages("https://www.justice.gov.nt.ca/en/nwt-corporations/"),
    },
    extraTerritorialTitle: {
      en: "Northwest Territories extra-territorial annual return",
      fr: "Rapport annuel extraterritorial (Territoires du Nord-Ouest)",
    },
  }),
);
