import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import {
  getDatabaseUrl,
  REPOSITORY_ROOT,
  spawnApi,
  stopProcess,
  waitUntilHealthy,
} from '../../scripts/apiProcess';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts the API on a new database named after `suiteName`, publishes its address as
 * `TEST_API_URL`, and returns the function that stops it. A preset `TEST_API_URL` is reused.
 */
export async function startTestApi(
  suiteName: string,
  { port, hasDemoData = false }: { port?: number; hasDemoData?: boolean } = {},
) {
  if (process.env.TEST_API_URL) return async () => {};

  const logPath = path.join(REPOSITORY_ROOT, 'test-results', `${suiteName}-api.log`);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const apiPort = port ?? (await findFreePort());
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const api = spawnApi(
    getDatabaseUrl(`_${suiteName}`),
    ['--port', `${apiPort}`, '--reset', hasDemoData ? '--seed' : '--no-seed'],
    openSync(logPath, 'w'),
  );
  if (!(await waitUntilHealthy(api, apiUrl))) {
    throw new Error(`The test API exited:\n${readFileSync(logPath, 'utf8')}`);
  }
  process.env.TEST_API_URL = apiUrl;
  return async () => {
    delete process.env.TEST_API_URL;
    await stopProcess(api);
  };
}
