import { execFile } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative, resolve } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const EXPORT_TIMEOUT_MS = 900_000;
const runCommand = promisify(execFile);

function listBundledSources(outputDirectory) {
  const mapPaths = readdirSync(outputDirectory, { recursive: true }).filter((path) => path.endsWith(".map"));
  return mapPaths.flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), "utf8")).sources);
}

function listToolingSources(sources) {
  return sources.filter((path) => /^\/?(dev|test|bench)\//.test(path) || /\.test\.tsx?$/.test(path));
}

test.for(["ios", "android", "web"])(
  "the %s bundle holds nothing from dev/ or test/",
  { timeout: EXPORT_TIMEOUT_MS },
  async (platform) => {
    const outputDirectory = mkdtempSync(join(tmpdir(), "jalon-export-"));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
    // The Hermes compiler has no Linux build for Arm.
    const options = [
      "--platform",
      platform,
      "--source-maps",
      "--no-bytecode",
      "--output-dir",
      outputDirectory,
    ];
    await runCommand("npx", ["expo", "export", ...options], {
      cwd: "app",
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
    const sources = listBundledSources(outputDirectory);
    expect(sources).toEqual(expect.arrayContaining(["/app/App.tsx", "/contract/src/status.ts"]));
    expect(listToolingSources(sources)).toEqual([]);
  },
);

test("the server bundle holds nothing from dev/ or test/", async () => {
  await runCommand("npm", ["run", "build", "--workspace", "server"]);
  const sources = listBundledSources("server/dist").map((path) =>
    relative(".", resolve("server/dist", path)),
  );
  expect(sources).toContain("server/src/main.ts");
  expect(listToolingSources(sources)).toEqual([]);
});
