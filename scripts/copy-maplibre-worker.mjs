// Usage: node scripts/copy-maplibre-worker.mjs [projectRoot]
//
// Metro does not bundle MapLibre's web worker, so Expo serves it from `<projectRoot>/public/`.
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const [projectRoot = '.'] = process.argv.slice(2);
const sourcePath = createRequire(import.meta.url).resolve(
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
);
const outputDirectory = path.join(projectRoot, 'public', 'maplibre');

await mkdir(outputDirectory, { recursive: true });
// Some static hosts serve `.mjs` without a JavaScript MIME type, which a module worker requires.
await copyFile(sourcePath, path.join(outputDirectory, 'worker.js'));
