import { BILINGUAL, defineRules, repeatInBothLanguages } from "../../vocabulary/index.ts";
import { defineTerritorialRules } from "../shared/territorial-act.ts";

export const NUNAVUT_RULES = defineRules(
  { jurisdiction: "NU", category: "corporate", checkedOn: "2027-01-07" },
  defineTerritorialRules({
    jurisdiction: "NU",
    // Nunavut's own text was not read; it has amended the inherited Act separately since 1999.
    grade: "B",
    act: {
      id: "nu.bca",
      kind: "statute",
      title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
      reference: repeatInBothLanguages("SNWT (Nu) 1996, c. 19"),
      url: repeatInBothLanguages("https://www.nunavutlegislation.ca"),
      officialLanguages: BILINGUAL,
    },
    registry: {
      name: { en: "Nunavut Corporate Registries", fr: "Registre des sociétés du Nunavut" },
      channel: {
        en: "Prescribed form, by email or mail",
        fr: "Formulaire prescrit, par courriel ou par la poste",
      },
      url: repeatInBothLanguages("https://nunavutlegalregistries.ca/cr_index_en.shtml"),
    },
    extraTerritorialTitle: {
      en: "Nunavut extra-territorial annual return",
      fr: "Rapport annuel extraterritorial (Nunavut)",
    },
  }),
);
