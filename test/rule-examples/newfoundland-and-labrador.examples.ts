import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectStated,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "NL";

export const examples = [
  ["nl.annual-return", setIncorporation("2020-08-20"), expectStated("2027-08-01", "2027-08-31")],
  ["nl.annual-return", setIncorporation("2022-04-05"), expectStated("2027-04-01", "2027-04-30")],
  ["nl.annual-return", setIncorporation("2022-04-05"), { earlierDate: "2027-04-01" }],
  ["nl.first-annual-meeting", setIncorporation("2026-03-10"), "2027-09-10"],
  ["nl.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["nl.annual-meeting", holdMeeting("2026-06-15"), "2027-09-15"],
  ["nl.annual-meeting", holdMeeting("2026-01-31"), "2027-04-30"],
  ["nl.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["nl.director-change", changeDirector("2027-09-20"), "2027-10-05"],
  ["nl.office-change", changeOffice("2027-04-06"), "2027-04-21"],
  ["nl.office-change", changeOffice("2027-12-20"), "2028-01-04"],
  ["nl.isc-review", endYearOn("2027-12-31"), expectStated("2027-01-01", "2027-12-31")],
  ["nl.isc-review", endYearOn("2027-03-31"), expectStated("2026-04-01", "2027-03-31")],
  ["nl.isc-change", changeControl("2027-03-01"), "2027-03-16"],
  ["nl.isc-change", changeControl("2027-09-20"), "2027-10-05"],
  ["nl.extra-provincial-return", registerIn("NL", "2020-08-20"), expectStated("2027-08-01", "2027-08-31")],
];
