import {
  CALENDAR_YEAR_END,
  citeSection,
  countFrom,
  defineRules,
  EACH_CALENDAR_YEAR,
  hasExtra,
  moveToDayOfMonth,
} from "../../vocabulary/index.ts";
import { defineOntarioStatute } from "../shared/publishers.ts";

const ACT = defineOntarioStatute({
  id: "on.ehta",
  eLawsId: "90e11",
  chapter: "E.11",
  title: { en: "Employer Health Tax Act", fr: "Loi sur l’impôt-santé des employeurs" },
});

export const ONTARIO_HEALTH_TAX_RULES = defineRules(
  { jurisdiction: "ON", category: "payroll", checkedOn: "2027-01-07" },
  [
    {
      code: "on.eht-annual-return",
      title: {
        en: "Employer Health Tax annual return",
        fr: "Déclaration annuelle de l’impôt-santé des employeurs",
      },
      appliesTo: hasExtra("ON_EHT"),
      schedule: EACH_CALENDAR_YEAR,
      due: [countFrom(CALENDAR_YEAR_END, moveToDayOfMonth(15, 3))],
      filedWith: {
        name: { en: "Ontario Ministry of Finance", fr: "Ministère des Finances de l’Ontario" },
        channel: { en: "ONT-TAXS online, with the balance", fr: "ONT-TAXS en ligne, avec le solde" },
        url: { en: "https://www.ontario.ca/document/employer-health-tax-eht", fr: "https://ontario.ca/ise" },
      },
      ifMissed: {
        en: "Where $1,000 or more is owing, 5% plus 1% a full month, up to 12.",
        fr: "Si le solde atteint 1 000 $, 5 % plus 1 % par mois complet, jusqu’à 12.",
      },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "5(1)", {
          grade: "A",
          summary: {
            en: "A liable employer’s return for a year is due on the next 15 March.",
            fr: "La déclaration annuelle de l’employeur assujetti est exigible le 15 mars suivant.",
          },
          passage: {
            en: {
              prefix: "5 (1)",
              start: "Every taxpayer",
              end: "purposes of this Act.",
              amendment: "March 15",
            },
          },
        }),
      ],
    },
  ],
);
