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

export const jurisdiction = "CA_FED";

export const examples = [
  ["fed.annual-return", setIncorporation("2019-03-15"), expectStated("2027-03-15", "2027-05-14")],
  ["fed.annual-return", setIncorporation("2026-11-10"), expectStated("2027-11-10", "2028-01-09")],
  ["fed.annual-return", setIncorporation("2020-02-29"), expectStated("2027-02-28", "2027-04-29")],
  [
    "fed.annual-return",
    setIncorporation("2020-02-29", { today: "2028-01-01" }),
    expectStated("2028-02-29", "2028-04-29"),
  ],
  ["fed.annual-return", setIncorporation("2019-08-01"), "2027-09-30"],
  ["fed.annual-return", setIncorporation("2019-06-01", { today: "2022-06-01" }), "2022-07-31"],
  ["fed.annual-return", { anniversaryDate: "2026-08-01" }, expectStated("2027-08-01", "2027-09-30")],
  ["fed.first-annual-meeting", setIncorporation("2026-03-15"), "2027-09-15"],
  ["fed.first-annual-meeting", setIncorporation("2025-10-31"), "2027-04-30"],
  ["fed.annual-meeting", holdMeeting("2026-06-15"), expectMeasured("2026-12-31", "2027-06-30")],
  ["fed.annual-meeting", holdMeeting("2026-02-10"), expectMeasured("2026-02-10", "2027-05-10")],
  ["fed.annual-meeting", endYearOn("2026-11-30"), "2027-05-30"],
  ["fed.annual-meeting", endYearOn("2027-06-30"), "2027-12-30"],
  ["fed.director-change", changeDirector("2027-01-04"), "2027-01-19"],
  ["fed.director-change", changeDirector("2027-02-20"), "2027-03-07"],
  ["fed.office-change", changeOffice("2027-01-04"), "2027-01-19"],
  ["fed.office-change", changeOffice("2027-02-20"), "2027-03-07"],
  ["fed.isc-review", {}, expectStated("2027-01-01", "2027-12-31")],
  ["fed.isc-review", endYearOn("2027-06-30"), expectStated("2026-07-01", "2027-06-30")],
  ["fed.isc-record-change", changeControl("2027-01-04"), "2027-01-19"],
  ["fed.isc-record-change", changeControl("2027-02-20"), "2027-03-07"],
  ["fed.isc-file-change", changeControl("2027-01-04"), "2027-01-19"],
  ["fed.isc-file-change", changeControl("2027-02-20"), "2027-03-07"],
  ["fed.isc-file-change", changeControl("2024-01-21"), []],
];
