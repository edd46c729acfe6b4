import { execFile, execFileSync } from "node:child_process";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { findFreePort } from "./server-process.ts";

const DEBIAN_ROOT = "/usr/lib/postgresql";
const debianDirectories = existsSync(DEBIAN_ROOT)
  ? readdirSync(DEBIAN_ROOT).map((version) => join(DEBIAN_ROOT, version, "bin"))
  : [];

/** Undefined on a machine that has no PostgreSQL server programs. */
export const SERVER_BIN_DIRECTORY = [...process.env.PATH.split(delimiter), ...debianDirectories].find(
  (directory) => existsSync(join(directory, "postgres")),
);

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return {};
  const readId = (flag) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
  return { uid: readId("-u"), gid: readId("-g") };
}

/** Starts a PostgreSQL server in a temporary directory, so that a test can restart it. */
export async function startPostgresCluster() {
  const dataDirectory = mkdtempSync(join(tmpdir(), "jalon-cluster-"));
  const owner = getClusterOwner();
  if (owner.uid) chownSync(dataDirectory, owner.uid, owner.gid);
  const runProgram = (name, ...args) =>
    promisify(execFile)(join(SERVER_BIN_DIRECTORY, name), ["-D", dataDirectory, ...args], {
      ...owner,
      cwd: dataDirectory,
    });
  const port = await findFreePort();
  const serverOptions = ["-l", "server.log", "-o", `-p ${port} -h 127.0.0.1 -k ''`];
  await runProgram(
    "initdb",
    "--username=jalon",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );
  await runProgram("pg_ctl", ...serverOptions, "start");
  return {
    databaseUrl: `postgres://jalon@127.0.0.1:${port}/postgres`,
    /** An immediate shutdown, so the server comes back through crash recovery. */
    crashAndRestart: () => runProgram("pg_ctl", ...serverOptions, "-m", "immediate", "restart"),
    stop: async () => {
      await runProgram("pg_ctl", "-m", "immediate", "stop");
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
