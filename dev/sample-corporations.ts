import {
  type EventInput,
  type IsoDate,
  type Profile,
  shiftDate,
  shiftYears,
  splitDate,
} from "@jalon/contract";

export interface SampleCorporation {
  profile: Profile;
  events?: EventInput[];
  /** The rule whose latest past deadline is left overdue. */
  overdueRuleCode?: string;
  /** The rule whose imminent deadline is left pending. */
  dueSoonRuleCode?: string;
  /** Leaves "Were these filed?" unanswered. */
  isUnconfirmed?: boolean;
}

/** Returns the end of the month that was in progress `dayCount` days before `today`, as a year end. */
function getYearEnd(
  today: IsoDate,
  dayCount: number,
): Pick<Profile, "fiscalYearEndMonth" | "fiscalYearEndDay"> {
  const { month } = splitDate(shiftDate(today, -dayCount));
  const commonYear = 2001;
  return {
    fiscalYearEndMonth: month,
    fiscalYearEndDay: new Date(Date.UTC(commonYear, month, 0)).getUTCDate(),
  };
}

/** Returns varied corporations whose deadlines fall around `today`. */
export function listSampleCorporations(today: IsoDate): SampleCorporation[] {
  return [
    {
      profile: {
        legalName: "Maple Ridge Design Inc.",
        jurisdiction: "CA_FED",
        headOffice: "ON",
        incorporationDate: shiftYears(shiftDate(today, -1), -7),
        ...getYearEnd(today, 40),
        businessNumber: "123456782",
        taxAccounts: ["CIT", "GST_HST"],
        gstPeriod: "quarterly",
        extras: ["DIVIDENDS"],
      },
      events: [
        { type: "annual_meeting", date: shiftDate(today, -240) },
        { type: "director_change", date: shiftDate(today, -12) },
      ],
      dueSoonRuleCode: "fed.director-change",
    },
    {
      profile: {
        legalName: "Boulangerie Côté & Fils inc.",
        jurisdiction: "QC",
        incorporationDate: shiftYears(shiftDate(today, -130), -11),
        ...getYearEnd(today, 110),
        neq: "1171234567",
        taxAccounts: ["CIT", "GST_HST", "QST", "PAYROLL"],
        gstPeriod: "quarterly",
        incomeTaxInstalments: "monthly",
      },
      events: [{ type: "annual_meeting", date: shiftDate(today, -300) }],
    },
    {
      profile: {
        legalName: "Tidewater Charters Ltd.",
        jurisdiction: "BC",
        incorporationDate: shiftYears(shiftDate(today, -67), -4),
        ...getYearEnd(today, 310),
        taxAccounts: ["CIT", "GST_HST"],
        gstPeriod: "annual",
      },
      events: [{ type: "annual_meeting", date: shiftDate(today, -160) }],
      overdueRuleCode: "bc.annual-report",
    },
    {
      profile: {
        legalName: "Bluenose Analytics Limited",
        jurisdiction: "NS",
        incorporationDate: shiftDate(today, -100),
        ...getYearEnd(today, 200),
        taxAccounts: ["CIT"],
      },
    },
    {
      profile: {
        legalName: "Chinook Field Services Inc.",
        jurisdiction: "CA_FED",
        headOffice: "AB",
        incorporationDate: shiftYears(shiftDate(today, -170), -3),
        ...getYearEnd(today, 150),
        taxAccounts: ["CIT", "GST_HST", "PAYROLL"],
        gstPeriod: "annual",
        payrollRemitter: "quarterly",
      },
      isUnconfirmed: true,
    },
  ];
}
