import {
  changeDirector,
  changeOffice,
  endYearOn,
  expectMeasured,
  expectMoved,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "AB";

export const examples = [
  ["ab.annual-return", setIncorporation("2019-03-15"), expectMeasured("2027-03-31", "2027-04-30")],
  ["ab.annual-return", setIncorporation("2026-11-02"), expectMeasured("2027-11-30", "2027-12-31")],
  ["ab.first-annual-meeting", setIncorporation("2026-01-20"), "2027-07-20"],
  ["ab.first-annual-meeting", setIncorporation("2025-10-31"), "2027-04-30"],
  ["ab.annual-meeting", holdMeeting("2026-06-12"), "2027-09-12"],
  ["ab.annual-meeting", holdMeeting("2026-11-20"), "2028-02-20"],
  ["ab.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["ab.director-change", changeDirector("2027-06-20"), "2027-07-05"],
  ["ab.office-change", changeOffice("2027-03-01"), "2027-03-16"],
  ["ab.office-change", changeOffice("2027-06-20"), "2027-07-05"],
  ["ab.extra-provincial-annual", registerIn("AB", "2022-09-08"), "2027-10-31"],
  ["ab.extra-provincial-annual", registerIn("AB", "2022-09-08", { jurisdiction: "BC" }), []],
  ["ab.at1-return", endYearOn("2027-03-31"), "2027-09-30"],
  ["ab.at1-return", endYearOn("2027-05-14"), expectMoved("2027-11-14", "2027-11-15")],
  ["ab.at1-return", { jurisdiction: "ON", establishments: ["AB"] }, "2027-06-30"],
  ["ab.at1-balance", endYearOn("2027-03-31"), "2027-05-31"],
  ["ab.at1-balance", endYearOn("2027-03-31", { balanceDueMonths: 3 }), "2027-06-30"],
  ["ab.at1-balance", endYearOn("2026-12-15"), expectMoved("2027-02-15", "2027-02-16")],
  [
    "ab.at1-instalment",
    { albertaInstalments: true, today: "2027-03-15" },
    ["2027-03-31", "2027-04-30", "2027-05-31"],
  ],
  ["ab.at1-instalment", { incomeTaxInstalments: "quarterly", today: "2027-03-15" }, "2027-03-31"],
  ["ab.at1-instalment", { incomeTaxInstalments: "quarterly", balanceDueMonths: 3 }, []],
];
