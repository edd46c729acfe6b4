import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { vi } from "vitest";

export async function findFreePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

function waitUntilHealthy(url) {
  const isHealthy = () =>
    fetch(`${url}/api/health`).then(
      (response) => response.ok,
      () => false,
    );
  return vi.waitUntil(isHealthy, { timeout: 50_000, interval: 100 });
}

/** Runs the production entry point, API and worker, as a process of its own. */
export async function startServerProcess({ databaseUrl, smtpUrl }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: "jalon@example.com",
      PUBLIC_URL: url,
      SECRET_KEY: "a-secret-key-that-only-these-tests-use",
      HOST: "127.0.0.1",
      PORT: String(port),
    },
  });
  const exited = once(child, "exit");
  await waitUntilHealthy(url);
  return {
    url,
    /** Resolves to the exit code. */
    stop: async (signal = "SIGTERM") => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
