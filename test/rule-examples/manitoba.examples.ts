import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectMeasured,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "MB";

export const examples = [
  ["mb.annual-return", setIncorporation("2019-03-15"), expectMeasured("2027-03-15", "2027-04-30")],
  ["mb.annual-return", setIncorporation("2026-12-05"), expectMeasured("2027-12-05", "2028-01-31")],
  ["mb.first-annual-meeting", setIncorporation("2026-03-15"), "2027-09-15"],
  ["mb.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["mb.annual-meeting", holdMeeting("2026-06-10"), "2027-09-10"],
  ["mb.annual-meeting", holdMeeting("2026-03-31"), "2027-06-30"],
  ["mb.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["mb.director-change", changeDirector("2027-05-20"), "2027-06-04"],
  ["mb.office-change", changeOffice("2027-04-01"), "2027-04-16"],
  ["mb.office-change", changeOffice("2027-10-20"), "2027-11-04"],
  ["mb.isc-update", changeControl("2027-04-01"), "2027-04-16"],
  ["mb.isc-update", changeControl("2027-08-25"), "2027-09-09"],
  ["mb.isc-review", endYearOn("2027-12-31"), expectMeasured("2027-12-31", "2027-12-31")],
  ["mb.isc-review", endYearOn("2027-06-30"), expectMeasured("2027-06-30", "2027-06-30")],
  [
    "mb.extra-provincial-annual-return",
    registerIn("MB", "2022-01-10", { incorporationDate: "2019-05-10" }),
    "2027-06-30",
  ],
  [
    "mb.extra-provincial-annual-return",
    registerIn("MB", "2022-01-10", { incorporationDate: "2019-10-31" }),
    "2027-11-30",
  ],
  ["mb.extra-provincial-annual-return", registerIn("MB", "2022-01-10", { jurisdiction: "SK" }), []],
];
