/** The script behind `npm run dev`: runs the API and Expo until either exits. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  getDatabaseUrl,
  isHealthy,
  REPOSITORY_ROOT,
  spawnApi,
  stopProcess,
  waitUntilHealthy,
} from '../scripts/apiProcess';
import { API_PORT } from './apiPort';

async function main(): Promise<void> {
  const apiUrl = `http://127.0.0.1:${API_PORT}`;
  if (await isHealthy(apiUrl)) {
    throw new Error(`Port ${API_PORT} is in use. Stop the server that listens on it.`);
  }

  // The API listens on every interface so that a phone on the same network reaches it.
  const api = spawnApi(getDatabaseUrl(), ['--host', '0.0.0.0', '--port', `${API_PORT}`], 'inherit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => api.kill());
  if (!(await waitUntilHealthy(api, apiUrl))) {
    process.exitCode = 1;
    return;
  }

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--go'];
  const expo = spawn(process.execPath, expoArguments, {
    cwd: REPOSITORY_ROOT,
    // Metro cannot serve a lazy bundle from outside its project root, which is dev/.
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1' },
    stdio: 'inherit',
  });
  const [exitCode] = await Promise.race([once(api, 'exit'), once(expo, 'exit')]);
  await Promise.all([stopProcess(api), stopProcess(expo)]);
  process.exitCode = exitCode ?? 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
