import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/pinfolk';
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

/** Returns `DATABASE_URL`, or the local default, with `suffix` appended to the database name. */
export function getDatabaseUrl(suffix = ''): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += suffix;
  return url.toString();
}

/** Returns the Python executable of the server's virtual environment. */
export function findServerPython(): string {
  const result = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import fastapi, pinfolk, sys; print(sys.executable)'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  if (result.error) {
    throw new Error('Poetry was not found. Install Poetry 2, then run: poetry -C server install');
  }
  if (result.status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return result.stdout.trim();
}

export async function isHealthy(apiUrl: string): Promise<boolean> {
  try {
    return (await fetch(`${apiUrl}/health`)).ok;
  } catch {
    return false;
  }
}

/** Resolves to true once `apiUrl` answers, and to false if `apiProcess` exits first. */
export async function waitUntilHealthy(apiProcess: ChildProcess, apiUrl: string): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(apiProcess)) {
    if (await isHealthy(apiUrl)) return true;
    if (Date.now() > deadline) {
      await stopProcess(apiProcess);
      throw new Error(`${apiUrl}/health did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts the server's development entry. */
export function spawnApi(
  databaseUrl: string,
  commandArguments: string[],
  output: 'inherit' | number,
): ChildProcess {
  return spawn(findServerPython(), ['-m', 'dev', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', output, output],
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}
