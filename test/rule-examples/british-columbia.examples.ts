import {
  changeControl,
  changeDirector,
  expectMeasured,
  expectStated,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "BC";

export const examples = [
  ["bc.annual-report", setIncorporation("2019-03-15"), expectStated("2027-03-15", "2027-05-15")],
  ["bc.annual-report", setIncorporation("2026-07-31"), expectStated("2027-07-31", "2027-09-30")],
  ["bc.annual-report", setIncorporation("2020-02-29"), expectStated("2027-02-28", "2027-04-28")],
  ["bc.annual-report", setIncorporation("2020-11-30"), "2027-01-30"],
  ["bc.annual-report", setIncorporation("2020-01-26", { today: "2026-01-26" }), "2026-03-26"],
  ["bc.first-annual-meeting", setIncorporation("2026-01-20"), "2027-07-20"],
  ["bc.first-annual-meeting", setIncorporation("2025-10-31"), "2027-04-30"],
  ["bc.annual-meeting", holdMeeting("2026-06-12"), "2027-09-12"],
  ["bc.annual-meeting", holdMeeting("2026-11-20"), "2027-12-31"],
  ["bc.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["bc.director-change", changeDirector("2027-06-20"), "2027-07-05"],
  ["bc.isc-review", setIncorporation("2019-03-15"), expectStated("2027-03-15", "2027-05-15")],
  ["bc.isc-review", setIncorporation("2026-07-31"), expectStated("2027-07-31", "2027-09-30")],
  ["bc.isc-update", changeControl("2027-03-01"), "2027-03-31"],
  ["bc.isc-update", changeControl("2027-06-20"), "2027-07-20"],
  ["bc.isc-notice", changeControl("2027-03-01"), "2027-03-11"],
  ["bc.isc-notice", changeControl("2027-06-25"), "2027-07-05"],
  ["bc.extra-provincial-annual", registerIn("BC", "2022-04-08"), expectMeasured("2027-04-08", "2027-06-08")],
  ["bc.extra-provincial-annual", registerIn("BC", "2022-04-08", { jurisdiction: "AB" }), []],
];
