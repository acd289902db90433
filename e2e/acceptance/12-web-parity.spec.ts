import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { type Account, createAccount } from '@test/server/accounts';

import { REPOSITORY_ROOT } from '../../scripts/apiProcess';
import { expect, test } from '../support/fixtures';

const JEST_TIMEOUT_MS = 240_000;

/** Runs the phone app's own screens under Jest's iOS preset, against the same server. */
async function addPlaceOnPhone({ user, token }: Account) {
  const jestArguments = [
    require.resolve('jest/bin/jest'),
    'src/screens/placeForm.server.test.tsx',
    '--selectProjects=ios',
    '--testNamePattern=a place added on the phone reaches the server',
  ];
  await promisify(execFile)(process.execPath, jestArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, TEST_PHONE_ACCOUNT: JSON.stringify({ user, token }) },
    timeout: JEST_TIMEOUT_MS,
  });
}

test('Acceptance check 12: Web parity', async ({ openApp }) => {
  test.slow();
  const account = await createAccount('Aino');
  await addPlaceOnPhone(account);

  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Trattoria Nova, .*Helsinki/ })).toBeVisible();
});
