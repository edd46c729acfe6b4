import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import {
  type CitedSource,
  getRule,
  listCitedSources,
  RULE_DEFINITIONS,
  type RuleDefinition,
} from "@jalon/calendar";
import {
  formatCitation,
  type Grade,
  type Jurisdiction,
  JURISDICTION_NAMES,
  JURISDICTIONS,
  type Language,
  LANGUAGES,
  type Source,
} from "@jalon/contract";
import { format, resolveConfig } from "prettier";
import { describeFormula } from "./formula.ts";

interface GeneratedDocument {
  path: string;
  content: string;
}

const RULES_PATH = fileURLToPath(new URL("../../docs/rules.md", import.meta.url));
const SOURCES_PATH = fileURLToPath(new URL("../../docs/sources.md", import.meta.url));
const COVERAGE_TABLE_REGION = /(?<=<!-- coverage:start -->).*(?=<!-- coverage:end -->)/s;
const GRADES: Grade[] = ["A", "B", "C"];

const RULES_INTRODUCTION = `# Rules

Every deadline that Jalon computes. \`npm run docs:rules\` generates this page from \`calendar/src/rules\`.

The rules are model-researched, and no lawyer has reviewed them. Each date and each citation has its own grade: checked against the official text (**A**), against a secondary source (**B**), or not checked (**C**). See [Sources](sources.md).

Adding days leaves out the day counted from. Adding months either keeps the day number (_same day_: 30 November + 6 months is 30 May) or keeps a month end (_month end_: 31 May); both stop at the last day of a shorter month. A date moves off a weekend or holiday only where its formula says so.`;

function renderTable(headings: string[], rows: (string | number)[][]): string {
  return [headings, headings.map(() => "---"), ...rows].map((cells) => `| ${cells.join(" | ")} |`).join("\n");
}

/** Returns one definition per rule code. */
function listDefinitions(jurisdiction: Jurisdiction): RuleDefinition[] {
  const definitions = RULE_DEFINITIONS.filter((definition) => definition.jurisdiction === jurisdiction);
  return [...new Map(definitions.map((definition) => [definition.code, definition])).values()];
}

function renderSource(source: Source): string {
  return `[${formatCitation(source, "en")}][${source.id}] – ${source.grade}`;
}

function renderJurisdiction(jurisdiction: Jurisdiction): string {
  const rows = listDefinitions(jurisdiction).map((definition) => {
    const { code, title, authority, sources, dateGrade } = getRule(definition.code);
    return [
      `\`${code}\``,
      title.en,
      describeFormula(definition),
      dateGrade,
      authority.name.en,
      sources.map(renderSource).join("<br>"),
    ];
  });
  const table = renderTable(
    ["Code", "Title", "Formula", "Date grade", "Authority", "Sources and their grades"],
    rows,
  );
  // Aligned, each row would be padded to the longest, several hundred characters.
  return `## ${JURISDICTION_NAMES[jurisdiction].en}\n\n<!-- prettier-ignore -->\n${table}`;
}

function renderRulesPage(): string {
  const linkDefinitions = listCitedSources().map(({ source }) => `[${source.id}]: <${source.url.en}>`);
  return [RULES_INTRODUCTION, ...JURISDICTIONS.map(renderJurisdiction), linkDefinitions.join("\n")].join(
    "\n\n",
  );
}

function describeCoverage(citedSources: CitedSource[], language: Language): string {
  const officialSources = citedSources.filter(({ source }) => source.officialLanguages.includes(language));
  if (officialSources.length === 0) return "no official text";
  return `${officialSources.filter(({ citation }) => citation.passage?.[language]).length} of ${officialSources.length}`;
}

function renderCoverageTable(): string {
  const rows = JURISDICTIONS.map((jurisdiction) => {
    const definitions = listDefinitions(jurisdiction);
    const citedSources = listCitedSources().filter((cited) => cited.jurisdiction === jurisdiction);
    return [
      JURISDICTION_NAMES[jurisdiction].en,
      definitions.length,
      ...GRADES.map((grade) => definitions.filter(({ dateGrade }) => dateGrade === grade).length),
      ...LANGUAGES.map((language) => describeCoverage(citedSources, language)),
    ];
  });
  return renderTable(["Jurisdiction", "Rules", ...GRADES, "English wording", "French wording"], rows);
}

async function formatDocument(path: string, markdown: string): Promise<GeneratedDocument> {
  return { path, content: await format(markdown, { ...(await resolveConfig(path)), filepath: path }) };
}

/** Returns docs/rules.md, and docs/sources.md with its coverage table, as they should be for the library. */
export async function generateRuleDocs(): Promise<GeneratedDocument[]> {
  const sourcesPage = await readFile(SOURCES_PATH, "utf8");
  if (!COVERAGE_TABLE_REGION.test(sourcesPage))
    throw new Error(`${SOURCES_PATH} lacks the coverage:start and coverage:end markers`);
  return Promise.all([
    formatDocument(RULES_PATH, renderRulesPage()),
    formatDocument(
      SOURCES_PATH,
      sourcesPage.replace(COVERAGE_TABLE_REGION, `\n\n${renderCoverageTable()}\n\n`),
    ),
  ]);
}
