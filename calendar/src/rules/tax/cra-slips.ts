import {
  citeSection,
  countFrom,
  countMonths,
  defineRules,
  getCivilCalendar,
  hasExtra,
  hasTaxAccount,
  matchAny,
  repeatYearly,
  REPORTING_PERIOD_END,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { CRA, getCraCalendar, INCOME_TAX_REGULATIONS } from "../shared/cra.ts";
import { END_OF_NEXT_FEBRUARY, FEBRUARY_RETURNS_SUMMARY } from "../shared/tax-periods.ts";

const INFORMATION_RETURN = {
  getBusinessCalendar: getCraCalendar,
  filedWith: CRA,
  ifMissed: {
    en: "For up to 50 slips, $10 a day, from $100 to $1,000; for more, up to $7,500 (Income Tax Act s. 162(7.01)).",
    fr: "Jusqu’à 50 feuillets, 10 $ par jour, de 100 $ à 1 000 $; au-delà, jusqu’à 7 500 $ (Loi de l’impôt sur le revenu, art. 162(7.01)).",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const FEBRUARY_SLIPS = {
  ...END_OF_NEXT_FEBRUARY,
  ...INFORMATION_RETURN,
  note: {
    en: "Recipients get their slips by the same date. More than five slips of a type are filed electronically.",
    fr: "Les bénéficiaires reçoivent leurs feuillets à la même échéance. Au-delà de cinq feuillets d’un même type, la transmission est électronique.",
  },
  sources: [
    citeSection(INCOME_TAX_REGULATIONS, "205(1)", {
      grade: "A",
      summary: FEBRUARY_RETURNS_SUMMARY,
      passage: {
        en: { start: "All returns required", end: "preceding calendar year." },
        fr: { start: "Toutes les déclarations requises", end: "civile précédente." },
      },
    }),
  ],
} satisfies Partial<RuleEntry>;

export const CRA_SLIP_RULES = defineRules(
  { jurisdiction: "CA_FED", category: "income_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "cra.t4",
      category: "payroll",
      title: { en: "T4 slips and summary", fr: "Feuillets et sommaire T4" },
      appliesTo: hasTaxAccount("PAYROLL"),
      ...FEBRUARY_SLIPS,
    },
    {
      code: "cra.t4a",
      category: "payroll",
      title: { en: "T4A slips and summary", fr: "Feuillets et sommaire T4A" },
      appliesTo: hasExtra("T4A"),
      ...FEBRUARY_SLIPS,
    },
    {
      code: "cra.t5",
      title: { en: "T5 slips and summary", fr: "Feuillets et sommaire T5" },
      appliesTo: hasExtra("DIVIDENDS"),
      ...FEBRUARY_SLIPS,
    },
    {
      code: "cra.t5018",
      title: { en: "T5018 Statement of Contract Payments", fr: "T5018 – État des paiements contractuels" },
      appliesTo: matchAny(hasExtra("T5018"), hasExtra("T5018_FISCAL")),
      schedule: repeatYearly((facts) =>
        facts.profile.extras.includes("T5018_FISCAL") ? facts.fiscalCalendar : getCivilCalendar(facts),
      ),
      due: [countFrom(REPORTING_PERIOD_END, countMonths(6, "same_day"))],
      ...INFORMATION_RETURN,
      sources: [
        citeSection(INCOME_TAX_REGULATIONS, "238(4)", {
          grade: "A",
          summary: {
            en: "The return is due six months after its reporting period.",
            fr: "La déclaration est exigible six mois après sa période de déclaration.",
          },
          passage: {
            en: { start: "The return shall be filed", end: "it pertains." },
            fr: { start: "La déclaration doit être produite", end: "en cause." },
          },
        }),
        citeSection(INCOME_TAX_REGULATIONS, "238(2)", {
          grade: "A",
          summary: {
            en: "A business whose income is mainly from construction reports what it paid to subcontractors.",
            fr: "L’entreprise dont le revenu provient surtout de la construction déclare ce qu’elle a payé à ses sous-traitants.",
          },
          passage: {
            en: { start: "Every person or partnership that", end: "those activities." },
            fr: { start: "Toute personne ou société de personnes doit", end: "de cette activité." },
          },
        }),
      ],
    },
  ],
);
