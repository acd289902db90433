import { startTestApi } from './startTestApi';

declare global {
  var stopTestApi: () => Promise<void>;
}

export default async function setUpJest() {
  globalThis.stopTestApi = await startTestApi('jest');
}
