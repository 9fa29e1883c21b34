import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { PYTHON_PATH, SERVER_DIRECTORY, waitForServer } from "../../scripts/tools";
import { buildDatabaseUrl } from "./environment";

export type EmptyServer = Awaited<ReturnType<typeof startEmptyServer>>;

/** Starts a second API on a migrated database without any rows. */
export async function startEmptyServer(port: number) {
  const apiUrl = `http://127.0.0.1:${port}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: buildDatabaseUrl(port) },
  };
  const args = ["-m", "dev.serve", "--port", String(port), "--reset", "--no-seed"];
  const server = spawn(PYTHON_PATH, args, { ...options, stdio: ["ignore", "ignore", "inherit"] });
  const exitController = new AbortController();
  const serverExit = once(server, "exit").then(() => exitController.abort());
  await waitForServer(`${apiUrl}/health`, exitController.signal);

  return {
    apiUrl,
    /** Runs an operator command, such as create-admin, on this server's database. */
    runCommand: (...commandArgs: string[]) =>
      promisify(execFile)(PYTHON_PATH, ["-m", "dev.cli", ...commandArgs], options),
    async stopServer() {
      server.kill();
      await serverExit;
    },
  };
}
