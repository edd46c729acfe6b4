import { once } from "node:events";
import { createServer } from "node:http";
import { expect } from "vitest";
import { test as apiTest } from "../../../test/support/api-fixtures.ts";
import {
  buildEntry,
  buildProvision,
  buildStatute,
  importFiles,
  listStoredTexts,
} from "../../../test/support/law.ts";
import { downloadWording } from "./download.ts";
import { formatReport, getExitCode } from "./report.ts";
import { storeFindings } from "./store.ts";
import { listTargets } from "./targets.ts";

const PAGE_SOURCE_ID = "on.cia:4(1)";
const PASSAGE =
  "Subject to subsections (2.1), (3) and (9), a keeper’s swarm is reported 15 days after it takes place.";

function respondWith(body, contentType = "text/html; charset=utf-8") {
  return (response) => response.writeHead(200, { "content-type": contentType }).end(body);
}

/** Returns the English target of `sourceId`, with its instrument moved to `url`. */
function relocateTarget(sourceId, url) {
  const target = listTargets().find(({ source, language }) => source.id === sourceId && language === "en");
  const instrument = { ...target.citation.instrument, url: { en: url, fr: url } };
  return { ...target, citation: { ...target.citation, instrument } };
}

const test = apiTest.extend({
  publisher: async ({ server }, provide) => {
    await server.db.deleteFrom("wording").execute();
    const handlers = { "/act": respondWith(`<h1>Bee Act</h1><p>4 (1) ${PASSAGE} 1999, c. 1.</p>`) };
    const requestedPaths = [];
    const httpServer = createServer((request, response) => {
      requestedPaths.push(request.url);
      if (handlers[request.url]) handlers[request.url](response);
      else response.writeHead(404).end();
    }).listen(0, "127.0.0.1");
    await once(httpServer, "listening");
    const url = `http://127.0.0.1:${httpServer.address().port}/act`;

    async function runImport({ sourceIds = [PAGE_SOURCE_ID], timeoutMs } = {}) {
      const targets = sourceIds.map((sourceId) => relocateTarget(sourceId, url));
      const { findings, failures } = await downloadWording(targets, {
        today: "2027-01-07",
        onProgress: () => undefined,
        timeoutMs,
      });
      return { outcomes: await storeFindings(server.db, findings), failures };
    }

    await provide({ url, handlers, requestedPaths, runImport });
    httpServer.closeAllConnections();
    httpServer.close();
  },
});

test("a passage is stored with its page's address and the day of the download", async ({
  publisher,
  server,
}) => {
  await publisher.runImport();
  expect(await server.db.selectFrom("wording").selectAll().execute()).toMatchObject([
    {
      sourceId: PAGE_SOURCE_ID,
      language: "en",
      text: PASSAGE,
      copyUrl: publisher.url,
      copyDate: "2027-01-07",
    },
  ]);
});

test("a federal section is read from the Justice Laws XML address", async ({ publisher, server }) => {
  publisher.handlers["/eng/XML/C-44.xml"] = respondWith(
    buildStatute(buildProvision("Section", "263", "Count the hives.")),
    "text/xml",
  );
  await publisher.runImport({ sourceIds: ["fed.cbca:263"] });
  expect(await listStoredTexts(server.db)).toEqual(["Count the hives."]);
});

test("a page that several citations share is requested once", async ({ publisher }) => {
  await publisher.runImport({ sourceIds: [PAGE_SOURCE_ID, "on.cia:2(2)"] });
  expect(publisher.requestedPaths).toEqual(["/act"]);
});

test("nothing is requested for a PDF or for a citation without a locator", async ({ publisher }) => {
  await publisher.runImport({ sourceIds: ["nt.bca:270(2)", "nb.bca:187"] });
  expect(publisher.requestedPaths).toEqual([]);
});

test("a redirect is followed", async ({ publisher, server }) => {
  publisher.handlers["/moved"] = publisher.handlers["/act"];
  publisher.handlers["/act"] = (response) => response.writeHead(301, { location: "/moved" }).end();
  await publisher.runImport();
  expect(await listStoredTexts(server.db)).toEqual([PASSAGE]);
});

test.for([
  { fault: "a 404", handler: undefined, reason: "HTTP status 404" },
  { fault: "a timeout before the headers", handler: () => undefined, reason: "timeout", timeoutMs: 100 },
  {
    fault: "a timeout in the body",
    handler: (response) => response.write("<p>"),
    reason: "timeout",
    timeoutMs: 100,
  },
  { fault: "a dropped connection", handler: (response) => response.destroy(), reason: /closed|ECONNRESET/ },
  {
    fault: "a redirect loop",
    handler: (response) => response.writeHead(302, { location: "/act" }).end(),
    reason: "redirect count",
  },
  { fault: "a PDF", handler: respondWith("%PDF-1.7", "application/pdf"), reason: "application/pdf" },
  { fault: "an empty page", handler: respondWith("<div></div>"), reason: "no text" },
])(
  "$fault is reported and leaves the stored wording",
  async ({ handler, reason, timeoutMs }, { publisher, server }) => {
    await publisher.runImport();
    publisher.handlers["/act"] = handler;
    const report = await publisher.runImport({ timeoutMs });
    expect(report.failures).toEqual([{ location: publisher.url, reason: expect.stringMatching(reason) }]);
    expect(getExitCode(report)).toBe(2);
    expect(await listStoredTexts(server.db)).toEqual([PASSAGE]);
  },
);

test("a changed passage fails the run and names each rule that cites it", async ({ publisher }) => {
  await publisher.runImport();
  const amendedPassage = PASSAGE.replace("15 days", "10 days");
  publisher.handlers["/act"] = respondWith(`<p>${amendedPassage}</p>`);
  const report = await publisher.runImport();
  expect(getExitCode(report)).toBe(1);
  expect(formatReport(report)).toContain(
    [
      "Changed since the last import",
      "  Corporations Information Act, s. 4(1) [en]",
      "    Rules: on.director-change, on.office-change",
      `    Stored: ${PASSAGE}`,
      `    Now: ${amendedPassage}`,
    ].join("\n"),
  );
});

test("a stored passage that has left its page fails the run and is withdrawn", async ({
  publisher,
  server,
}) => {
  await publisher.runImport();
  publisher.handlers["/act"] = respondWith("<p>4 (1) Repealed.</p>");
  expect(getExitCode(await publisher.runImport())).toBe(1);
  expect(await listStoredTexts(server.db)).toEqual([]);
});

test("a passage that was never found does not fail the run", async ({ publisher }) => {
  publisher.handlers["/act"] = respondWith("<p>Another act.</p>");
  const report = await publisher.runImport();
  expect(report.outcomes).toMatchObject([{ outcome: "not_found" }]);
  expect(getExitCode(report)).toBe(0);
});

test("a page that differs from the saved copy in typography alone is unchanged", async ({
  publisher,
  server,
}) => {
  const text = PASSAGE.replace("’", "'").replace("(9), ", "(9),\n");
  const entry = buildEntry({
    instrument: "Corporations Information Act",
    pinpoint: "s. 4(1)",
    rule: "on.office-change",
    text,
  });
  await importFiles(server.db, { "wording/ON.json": [entry] });
  expect((await publisher.runImport()).outcomes).toMatchObject([{ outcome: "unchanged" }]);
});
