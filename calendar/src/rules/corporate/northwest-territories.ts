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
      credit: {
        en: "© Government of the Northwest Territories",
        fr: "© Gouvernement des Territoires du Nord-Ouest",
      },
      requiresWordingFile: true,
    },
    passages: {
      "19(5)": { en: { start: "A corporation shall send to the Registrar, within", end: "file it." } },
      "114(1)": { en: { start: "Within 15 days after a change is made among", end: "file the notice." } },
      "134(1)": { en: { start: "The directors of a corporation", end: "special meeting of shareholders." } },
      "270(2)": { en: { start: "Every corporation shall, on", end: "with the Registrar." } },
      "292(2)": {
        en: { start: "A registered extra-territorial corporation shall, on", end: "prescribed form." },
      },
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
