import {
  AFTER_LATEST_MEETING,
  citeSection,
  countFrom,
  countMonths,
  defineRules,
  isIncorporatedIn,
  NEXT_MEETING_YEAR_END,
} from "../../vocabulary/index.ts";
import {
  defineAnnualMeeting,
  defineFirstMeeting,
  FINANCIAL_STATEMENTS,
  MEETING_SUMMARY,
  type MeetingTerms,
  RESOLUTION_NOTE,
  STATEMENTS_SUMMARY,
} from "../shared/meetings.ts";
import { defineQuebecInstrument } from "../shared/publishers.ts";

const ACT = defineQuebecInstrument({
  id: "qc.bca",
  kind: "statute",
  chapter: "S-31.1",
  title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
});

const MEETINGS: MeetingTerms = {
  jurisdiction: "QC",
  ifMissed: {
    en: "The shareholders may call the meeting themselves.",
    fr: "Les actionnaires peuvent convoquer eux-mêmes l’assemblée.",
  },
  note: RESOLUTION_NOTE,
  dateGrade: "A",
  sources: [
    citeSection(ACT, "163", {
      grade: "A",
      summary: MEETING_SUMMARY,
      passage: {
        en: { start: "An annual meeting of shareholders entitled", end: "annual shareholders meeting." },
      },
    }),
  ],
};

export const QUEBEC_MEETING_RULES = defineRules(
  { jurisdiction: "QC", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      ...defineFirstMeeting("qc.first-annual-meeting", MEETINGS),
      title: { en: "First annual shareholders meeting", fr: "Première assemblée annuelle des actionnaires" },
    },
    {
      ...defineAnnualMeeting("qc.annual-meeting", MEETINGS),
      title: { en: "Annual shareholders meeting", fr: "Assemblée annuelle des actionnaires" },
    },
    {
      code: "qc.annual-meeting-statements",
      ...FINANCIAL_STATEMENTS,
      title: {
        en: "Financial statements at the annual meeting",
        fr: "États financiers à l’assemblée annuelle",
      },
      appliesTo: isIncorporatedIn("QC"),
      schedule: AFTER_LATEST_MEETING,
      due: [countFrom(NEXT_MEETING_YEAR_END, countMonths(6, "same_day"))],
      ifMissed: { en: "The section states no penalty.", fr: "L’article ne prévoit aucune sanction." },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "225", {
          grade: "A",
          summary: STATEMENTS_SUMMARY,
          passage: {
            en: { start: "At every annual shareholders meeting, the board", end: "before the meeting." },
          },
        }),
      ],
    },
  ],
);
