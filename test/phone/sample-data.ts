import { randomBytes, randomUUID } from "node:crypto";
import {
  type Corporation,
  type CorporationCalendar,
  type DetailedObligation,
  type Obligation,
  type Rule,
  shiftDate,
  type User,
} from "@jalon/contract";

/** The instant at which every phone test starts: noon in Toronto. */
export const START_TIME = new Date("2027-01-07T17:00:00Z");

export const ANNUAL_RETURN: Rule = {
  code: "sample.annual-return",
  version: 1,
  jurisdiction: "CA_FED",
  category: "corporate",
  kind: "filing",
  frequency: "yearly",
  title: { en: "Annual return", fr: "Rapport annuel" },
  anchorLabels: [{ en: "anniversary", fr: "anniversaire" }],
  authority: {
    name: { en: "Sample registry", fr: "Registre fictif" },
    channel: { en: "Online", fr: "En ligne" },
    url: null,
  },
  consequence: { en: "Sample consequence.", fr: "Conséquence fictive." },
  note: null,
  dateGrade: "A",
  checkedOn: "2027-01-01",
  sources: [],
  earlierDateSourceId: null,
};

function createToken() {
  return randomBytes(32).toString("base64url");
}

export function createUser(email: string): User {
  return {
    id: randomUUID(),
    email,
    mfaEnabled: false,
    mfaMethod: null,
    pushEnabled: false,
    reminderLeadDays: [30, 7, 1],
    citationLang: "en",
    language: "en",
    feedToken: createToken(),
    emailFailedOn: null,
  };
}

function createObligation(corporationId: string, dueDate: string): DetailedObligation {
  const anchorDate = shiftDate(dueDate, -60);
  return {
    id: randomUUID(),
    corporationId,
    ruleCode: ANNUAL_RETURN.code,
    ruleVersion: 1,
    periodLabel: anchorDate.slice(0, 4),
    anchorDate,
    openKind: "stated",
    openDate: anchorDate,
    statutoryDate: dueDate,
    dueDate,
    status: "open",
    filedDate: null,
    notRequired: false,
    note: "",
    earlierDate: null,
    orphanState: null,
    explanation: {
      anchorIndex: 0,
      steps: [
        { kind: "anchor", anchorIndex: 0, date: anchorDate },
        { kind: "add_days", count: 60, date: dueDate },
      ],
      assumptions: [],
    },
  };
}

export function omitDetails({
  note,
  earlierDate,
  orphanState,
  explanation,
  ...row
}: DetailedObligation): Obligation {
  return row;
}

/** Creates a calendar with one annual return for each of the ascending `dueDates`. */
export function createCalendar(user: User, legalName: string, dueDates: string[]): CorporationCalendar {
  const id = randomUUID();
  const obligations = dueDates.map((dueDate) => createObligation(id, dueDate));
  const corporation: Corporation = {
    id,
    userId: user.id,
    legalName,
    jurisdiction: "CA_FED",
    incorporationDate: "2019-03-15",
    fiscalYearEndMonth: 12,
    fiscalYearEndDay: 31,
    taxAccounts: ["CIT"],
    feedToken: createToken(),
    archived: false,
    delegatedRules: [],
    prompts: [],
    nextObligation: obligations.slice(0, 1).map(omitDetails)[0] ?? null,
    unconfirmedCount: 0,
    createdAt: START_TIME.toISOString(),
    updatedAt: START_TIME.toISOString(),
  };
  return { corporation, obligations, unconfirmed: [], events: [], yearEnds: [], exclusionCodes: [] };
}
