/** `npm run dev`: starts the API, the worker, and Metro for Expo Go and for the browser preview. */
import { spawn, type SpawnOptions, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

import { DEFAULT_PORTS } from "../dev/ports";
import { EXPO_ENVIRONMENT, EXPO_PATH, PYTHON_PATH, SERVER_DIRECTORY, waitForServer } from "./tools";

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock";

const ports = {
  API_PORT: process.env.API_PORT ?? String(DEFAULT_PORTS.api),
  PHONE_PORT: process.env.PHONE_PORT ?? String(DEFAULT_PORTS.phone),
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? String(DEFAULT_PORTS.preview),
};

/** Aborting it sends SIGTERM to every child process. */
const shutdown = new AbortController();

function checkServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ["-c", "import celery, psycopg, uvicorn"]).status !== 0) {
    throw new Error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
  }
}

async function checkPortIsFree(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, "listening").catch(() => {
    throw new Error(`Port ${port} is in use. Stop its process or set ${variableName}.`);
  });
  await once(server.close(), "close");
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === "IPv4" && !info.internal)?.address ?? "localhost"
  );
}

/** The exit of any child process stops the others. */
function startProcess(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, { stdio: ["ignore", "inherit", "inherit"], ...options });
  shutdown.signal.addEventListener("abort", () => child.kill());
  child.on("exit", (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });
}

function startPythonModule(...args: string[]): void {
  startProcess(PYTHON_PATH, ["-u", "-m", ...args], { cwd: SERVER_DIRECTORY });
}

function startExpo(...args: string[]): void {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: ports.API_PORT };
  startProcess(EXPO_PATH, ["start", ...args], { env });
}

async function main(): Promise<void> {
  checkServerPackages();
  for (const [name, port] of Object.entries(ports)) await checkPortIsFree(name, port);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutdown.abort());

  // The API creates, migrates and seeds the database that the worker uses as its broker.
  startPythonModule("dev.serve", "--host", "0.0.0.0", "--port", ports.API_PORT);
  await waitForServer(`http://127.0.0.1:${ports.API_PORT}/health`, shutdown.signal);
  startPythonModule("dev.worker");

  startExpo("dev/preview", "--port", ports.PREVIEW_PORT);
  startExpo("dev/phone", "--go", "--port", ports.PHONE_PORT);
  for (const port of [ports.PREVIEW_PORT, ports.PHONE_PORT]) {
    await waitForServer(`http://localhost:${port}/status`, shutdown.signal);
  }

  console.log(`
TyreSetu is running. Ctrl-C stops it.
  Browser preview  http://localhost:${ports.PREVIEW_PORT}
  Phone (Expo Go)  exp://${getLanAddress()}:${ports.PHONE_PORT}
  API              http://localhost:${ports.API_PORT}
Test logins are listed in dev/README.md. Passcodes appear here and in the preview.
`);
}

main().catch((error: Error) => {
  // A child process that failed has printed its own reason.
  if (shutdown.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
  shutdown.abort();
});
