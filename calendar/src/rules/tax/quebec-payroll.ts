import type { Localized } from "@jalon/contract";
import {
  CALENDAR_YEAR_END,
  citeSection,
  citeTopic,
  countBusinessDays,
  countFrom,
  defineRules,
  EACH_CALENDAR_YEAR,
  EACH_QUARTER_MONTH,
  FIFTEENTH_OF_NEXT_MONTH,
  hasAnswer,
  hasEstablishmentIn,
  hasExtra,
  hasTaxAccount,
  type Instrument,
  matchAll,
  moveToDayOfMonth,
  REMITTING_PERIOD_END,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { defineQuebecInstrument } from "../shared/publishers.ts";
import {
  defineRevenuQuebecPage,
  getRevenuQuebecCalendar,
  REVENU_QUEBEC,
  REVENU_QUEBEC_PAYMENT,
} from "../shared/revenu-quebec.ts";
import {
  END_OF_NEXT_FEBRUARY,
  FEBRUARY_RETURNS_SUMMARY,
  PAYROLL_PERIODS,
  PAYROLL_SUMMARIES,
} from "../shared/tax-periods.ts";

const TAXATION_REGULATION = defineQuebecInstrument({
  id: "rq.tr",
  kind: "regulation",
  chapter: "I-3, r. 1",
  title: { en: "Regulation respecting the Taxation Act", fr: "Règlement sur les impôts" },
});

const SOURCE_DEDUCTIONS_PATH: Localized = {
  en: "/en/businesses/source-deductions-and-employer-contributions",
  fr: "/fr/entreprises/retenues-et-cotisations/verser-les-retenues-a-la-source-et-vos-cotisations-demployeur",
};

const FREQUENCY_PAGE = defineRevenuQuebecPage(
  "rq.remittance-frequency-page",
  {
    en: "Frequency of Remittances and Due Dates",
    fr: "Fréquences et délais de paiement des retenues et des cotisations",
  },
  {
    en: `${SOURCE_DEDUCTIONS_PATH.en}/remitting-source-deductions-and-employer-contributions/frequency-of-remittances/`,
    fr: `${SOURCE_DEDUCTIONS_PATH.fr}/frequence-de-paiement/`,
  },
);

const RL_SLIPS_PAGE = defineRevenuQuebecPage(
  "rq.rl-slips-page",
  {
    en: "Filing RL Slips and the RL-1 Summary – General Rules",
    fr: "Verser les retenues à la source et vos cotisations d’employeur",
  },
  {
    en: `${SOURCE_DEDUCTIONS_PATH.en}/filing-rl-slips-and-the-rl-1-summary-general-rules/`,
    fr: `${SOURCE_DEDUCTIONS_PATH.fr}/`,
  },
);

const CNESST_WAGES_PAGE: Instrument = {
  id: "rq.cnesst-wages-page",
  kind: "agency",
  title: repeatInBothLanguages("Obligation de déclarer les salaires"),
  reference: repeatInBothLanguages("CNESST"),
  url: repeatInBothLanguages(
    "https://www.cnesst.gouv.qc.ca/fr/demarches-formulaires/employeurs/dossier-dassurance-lemployeur/declaration-salaires/obligation-declarer-salaires",
  ),
  officialLanguages: ["fr"],
};

const hasQuebecPayroll = matchAll(hasTaxAccount("PAYROLL"), hasEstablishmentIn("QC"));

const REMITTANCE = {
  kind: "payment",
  getBusinessCalendar: getRevenuQuebecCalendar,
  assumes: ["quebecPayroll", "headOffice", "establishments"],
  filedWith: REVENU_QUEBEC_PAYMENT,
  ifMissed: {
    en: "7% (up to 7 days late), 11% (up to 14) or 15%, with interest (Tax Administration Act s. 59.2).",
    fr: "7 % (jusqu’à 7 jours de retard), 11 % (jusqu’à 14) ou 15 %, avec intérêts (Loi sur l’administration fiscale, art. 59.2).",
  },
  note: {
    en: "Covers Québec income tax, QPP, QPIP, the health services fund and the periodic CNESST premium.",
    fr: "Comprend l’impôt du Québec, le RRQ, le RQAP, le Fonds des services de santé et le versement périodique à la CNESST.",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const RL_SLIPS = {
  ...END_OF_NEXT_FEBRUARY,
  assumes: ["headOffice", "establishments"],
  filedWith: {
    ...REVENU_QUEBEC,
    channel: {
      en: "My Account for businesses or authorized software",
      fr: "Mon dossier pour les entreprises ou un logiciel autorisé",
    },
  },
  ifMissed: {
    en: "$25 a day, up to $2,500 (Tax Administration Act s. 59).",
    fr: "25 $ par jour, jusqu’à 2 500 $ (Loi sur l’administration fiscale, art. 59).",
  },
} satisfies Partial<RuleEntry>;

export const QUEBEC_PAYROLL_RULES = defineRules(
  { jurisdiction: "QC", category: "payroll", checkedOn: "2027-01-07" },
  [
    {
      code: "rq.payroll-monthly",
      title: {
        en: "Monthly Québec source deductions and contributions",
        fr: "Retenues et cotisations mensuelles du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecPayroll", "monthly"), hasQuebecPayroll),
      ...PAYROLL_PERIODS.monthly,
      ...REMITTANCE,
      sources: [
        citeTopic(FREQUENCY_PAGE, "monthly", {
          grade: "A",
          summary: PAYROLL_SUMMARIES.monthly,
          passage: { en: { start: "15th of each month", end: "previous month" } },
        }),
      ],
    },
    {
      code: "rq.payroll-quarterly",
      title: {
        en: "Quarterly Québec source deductions and contributions",
        fr: "Retenues et cotisations trimestrielles du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecPayroll", "quarterly"), hasQuebecPayroll),
      ...PAYROLL_PERIODS.quarterly,
      ...REMITTANCE,
      sources: [
        citeSection(TAXATION_REGULATION, "1015R35", {
          pinpoint: { en: "s. 1015R35, subparagraphs a to d", fr: "art. 1015R35, paragraphes a à d" },
          grade: "A",
          summary: PAYROLL_SUMMARIES.quarterly,
          passage: {
            en: {
              start: "Where the sixth or eighth paragraph",
              end: "December of the particular calendar year;",
            },
            fr: { start: "Lorsque l’un des sixième et huitième", end: "décembre de l’année civile donnée;" },
          },
        }),
      ],
    },
    {
      code: "rq.payroll-annual",
      title: {
        en: "Annual Québec source deductions and contributions",
        fr: "Retenues et cotisations annuelles du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecPayroll", "annual"), hasQuebecPayroll),
      schedule: EACH_CALENDAR_YEAR,
      due: [countFrom(REMITTING_PERIOD_END, FIFTEENTH_OF_NEXT_MONTH)],
      ...REMITTANCE,
      note: {
        en: "This date assumes that wages were paid in December. If the year’s last pay was earlier, it is the 15th of the month after that pay.",
        fr: "Cette date suppose une paie en décembre. Si la dernière paie de l’année est antérieure, l’échéance est le 15 du mois qui la suit.",
      },
      sources: [
        citeTopic(FREQUENCY_PAGE, "annual", {
          grade: "A",
          summary: {
            en: "An annual remitter pays by the 15th of the month after the year’s last pay, normally 15 January.",
            fr: "L’employeur à fréquence annuelle paie pour le 15 du mois qui suit la dernière paie de l’année, normalement le 15 janvier.",
          },
          passage: {
            en: { start: "15th of the month following the last month of the year", end: "in most cases)" },
            fr: { start: "Au plus tard le 15 du mois suivant le dernier", end: "15 janvier)" },
          },
        }),
      ],
    },
    {
      code: "rq.payroll-twice-monthly",
      title: {
        en: "Twice-monthly Québec source deductions and contributions",
        fr: "Retenues et cotisations bimensuelles du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecPayroll", "twice_monthly"), hasQuebecPayroll),
      ...PAYROLL_PERIODS.twiceMonthly,
      ...REMITTANCE,
      sources: [
        citeSection(TAXATION_REGULATION, "1015R32", {
          grade: "A",
          summary: PAYROLL_SUMMARIES.twiceMonthly,
          passage: {
            en: { prefix: "1015R32.", start: "Subject to sections", end: "following the particular month." },
          },
        }),
      ],
    },
    {
      code: "rq.payroll-weekly",
      title: {
        en: "Weekly Québec source deductions and contributions",
        fr: "Retenues et cotisations hebdomadaires du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecPayroll", "weekly"), hasQuebecPayroll),
      schedule: EACH_QUARTER_MONTH,
      due: [countFrom(REMITTING_PERIOD_END, countBusinessDays(3, getRevenuQuebecCalendar))],
      ...REMITTANCE,
      sources: [
        citeSection(TAXATION_REGULATION, "1015R33", {
          grade: "A",
          summary: PAYROLL_SUMMARIES.fourTimesMonthly,
          passage: { en: { prefix: "1015R33.", start: "Subject to sections", end: "statutory holiday." } },
        }),
      ],
    },
    {
      code: "rq.rl1",
      title: { en: "RL-1 slips and summary", fr: "Relevés 1 et sommaire 1" },
      appliesTo: hasQuebecPayroll,
      ...RL_SLIPS,
      note: {
        en: "Employees get their copies, and the labour standards contribution is paid, by the same date.",
        fr: "Les employés reçoivent leur copie, et la cotisation relative aux normes du travail se paie, à la même échéance.",
      },
      dateGrade: "A",
      sources: [
        citeTopic(RL_SLIPS_PAGE, "deadline", {
          grade: "A",
          summary: {
            en: "A year’s RL slips and RL-1 summary are due when the following February ends.",
            fr: "Les relevés et le sommaire 1 d’une année sont exigibles à la fin du mois de février suivant.",
          },
          passage: { en: { start: "You must generally file your RL", end: "covered by the slips." } },
        }),
      ],
    },
    {
      code: "rq.rl3",
      category: "income_tax",
      title: { en: "RL-3 slips (investment income)", fr: "Relevés 3 (revenus de placement)" },
      appliesTo: matchAll(hasExtra("DIVIDENDS"), hasEstablishmentIn("QC")),
      ...RL_SLIPS,
      note: {
        en: "For dividends or interest of $50 or more paid to a Québec resident.",
        fr: "Pour des dividendes ou des intérêts de 50 $ ou plus versés à un résident du Québec.",
      },
      dateGrade: "B",
      sources: [
        citeSection(TAXATION_REGULATION, "1086R65", { grade: "C", summary: FEBRUARY_RETURNS_SUMMARY }),
      ],
    },
    {
      code: "rq.cnesst-wages",
      title: { en: "CNESST Statement of Wages", fr: "Déclaration des salaires de la CNESST" },
      appliesTo: hasExtra("CNESST"),
      schedule: EACH_CALENDAR_YEAR,
      due: [countFrom(CALENDAR_YEAR_END, moveToDayOfMonth(14, 3))],
      assumes: ["extras"],
      filedWith: {
        name: repeatInBothLanguages(
          "Commission des normes, de l’équité, de la santé et de la sécurité du travail",
        ),
        channel: repeatInBothLanguages("MonEspace CNESST"),
        url: CNESST_WAGES_PAGE.url,
      },
      ifMissed: {
        en: "$25 a day, up to $2,500, and interest.",
        fr: "25 $ par jour, jusqu’à 2 500 $, et des intérêts.",
      },
      dateGrade: "A",
      sources: [
        citeTopic(CNESST_WAGES_PAGE, "deadline", {
          grade: "A",
          summary: {
            en: "The statement is due before 15 March, so by the 14th, even for a year with no wages.",
            fr: "La déclaration est exigible avant le 15 mars, donc au plus tard le 14, même pour une année sans salaires.",
          },
          passage: { fr: { start: "Vous devez nous transmettre votre", end: "durant l’année." } },
        }),
      ],
    },
  ],
);
