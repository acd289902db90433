/** Exports the iOS, Android and web bundles, and fails if one holds development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './apiProcess';

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist', 'check');
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./;

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!canCompileBytecode) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', '--platform', 'all', ...options], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

/** Returns the path, from the repository root, of each module in the bundles of `platform`. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources;
    });
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source maps do not list /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} export contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
