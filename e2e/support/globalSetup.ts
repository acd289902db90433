import path from 'node:path';

import { getApiUrl } from '@test/server/accounts';
import { startTestApi } from '@test/server/startTestApi';

import { REPOSITORY_ROOT } from '../../scripts/apiProcess';
import { exportWebClient, serveWebClient } from '../../scripts/webClient';

const API_PORT = 8101;
const WEB_PORT = 8102;

/**
 * Starts the API, with the demo data if `TEST_DEMO_DATA` is set, and serves the production web
 * client. A preset `TEST_WEB_URL` is reused.
 */
export default async function setUpServers() {
  if (process.env.TEST_WEB_URL) return undefined;

  const hasDemoData = Boolean(process.env.TEST_DEMO_DATA);
  const stopApi = await startTestApi('e2e', { port: API_PORT, hasDemoData });
  try {
    const outputDirectory = path.join(REPOSITORY_ROOT, 'dist', 'e2e');
    exportWebClient(getApiUrl(), outputDirectory);
    const webServer = await serveWebClient(outputDirectory, WEB_PORT);
    process.env.TEST_WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
    return async () => {
      webServer.close();
      await stopApi();
    };
  } catch (error) {
    await stopApi();
    throw error;
  }
}
