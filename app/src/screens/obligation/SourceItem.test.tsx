import { expect, test } from "@jest/globals";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import "../../locales/i18n";
import { SourceItem } from "./SourceItem";

const SOURCE = {
  instrument: { en: "Sample Act", fr: "Loi fictive" },
  reference: { en: "c. S-1", fr: "ch. S-1" },
  pinpoint: { en: "s. 1", fr: "art. 1" },
  grade: "A",
  url: { en: "https://official.example.test/en", fr: "https://official.example.test/fr" },
  officialLanguages: ["en", "fr"],
  summary: { en: "A summary.", fr: "Un résumé." },
  wording: {
    en: {
      text: `${"Invented wording. ".repeat(30)}\nLast paragraph.`,
      copyUrl: "https://mirror.example.test/act",
      currentTo: "2026-06-01",
    },
  },
};

test("a quotation states its origin, its currency date and that it is unofficial", async () => {
  await renderAsync(<SourceItem source={SOURCE} language="en" />);

  expect(
    screen.getByText(
      "Copied from mirror.example.test. Current to 1 Jun 2026. This copy is not an official version.",
    ),
  ).toBeOnTheScreen();
});

test.each([
  ["en", "Quotation", "Summary"],
  ["fr", "Summary", "Quotation"],
])(
  "with English wording only, the %s text is labelled %s and not %s",
  async (language, label, otherLabel) => {
    await renderAsync(<SourceItem source={SOURCE} language={language} />);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.queryByText(otherLabel)).toBeNull();
  },
);

test("a long quotation shows its end only on request", async () => {
  await renderAsync(<SourceItem source={SOURCE} language="en" />);
  expect(screen.queryByText("Last paragraph.")).toBeNull();

  fireEvent.press(screen.getByText("Show the full text"));

  expect(screen.getByText("Last paragraph.")).toBeOnTheScreen();
});
