import { expect, test } from "vitest";
import { extractPageText } from "./html-page.ts";

test.each([
  [
    "inline markup",
    '<p>By the 15<sup>th</sup> of <a href="/june"><b>June</b></a>.</p>',
    "By the 15th of June.",
  ],
  ["entities", "<p>L&rsquo;&eacute;t&#233; &amp; &lt;b&gt;</p>", "L’été & <b>"],
  ["a heading's case", "<h2>Hive census</h2><p>Yearly.</p>", "Hive census\nYearly."],
  ["list items", "<ul><li>Bees</li><li>Wasps</li></ul>", "• Bees\n• Wasps"],
  ["table cells", "<table><tr><th>When</th><td>In June</td></tr></table>", "When\nIn June"],
  ["a block quotation", "<blockquote>Count the hives.</blockquote>", "Count the hives."],
  ["source line breaks", "<p>Count\n   the hives.</p>", "Count the hives."],
])("page text handles %s", (_feature, html, expected) => {
  expect(extractPageText(html)).toBe(expected);
});

test("scripts, styles, navigation and struck-out text are left out", () => {
  const html = "<script>run()</script><style>p{}</style><nav>Menu</nav><p>In <del>May </del>June.</p>";
  expect(extractPageText(html)).toBe("In June.");
});

test("a page that only a script would fill is an error", () => {
  expect(() =>
    extractPageText("<body><noscript>Enable scripts</noscript><div id=root></div></body>"),
  ).toThrow("no text");
});

test("text beyond 16 million characters of markup is read", () => {
  expect(extractPageText(`<!--${"x".repeat(17_000_000)}--><p>Last section.</p>`)).toBe("Last section.");
});
