import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectMeasured,
  expectStated,
  holdMeeting,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "PE";

export const examples = [
  ["pe.annual-return", setIncorporation("2021-03-15"), expectMeasured("2027-03-15", "2027-05-14")],
  ["pe.annual-return", setIncorporation("2020-09-01"), expectMeasured("2027-09-01", "2027-10-31")],
  ["pe.first-annual-meeting", setIncorporation("2026-03-10"), "2027-09-10"],
  ["pe.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["pe.annual-meeting", holdMeeting("2026-06-15"), "2027-06-30"],
  ["pe.annual-meeting", holdMeeting("2026-02-10"), "2027-05-10"],
  ["pe.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["pe.director-change", changeDirector("2027-09-20"), "2027-10-05"],
  ["pe.office-change", changeOffice("2027-04-06"), "2027-04-21"],
  ["pe.office-change", changeOffice("2027-12-20"), "2028-01-04"],
  ["pe.isc-review", endYearOn("2027-12-31"), expectStated("2027-01-01", "2027-12-31")],
  ["pe.isc-review", endYearOn("2027-03-31"), expectStated("2026-04-01", "2027-03-31")],
  ["pe.isc-change", changeControl("2027-03-01"), "2027-03-16"],
  ["pe.isc-change", changeControl("2027-09-20"), "2027-10-05"],
];
