// Usage: node scripts/copyMapLibreWorker.mjs [projectRoot]
//
// Copies MapLibre's web worker, which Metro does not bundle, to `<projectRoot>/public/`. Its
// stylesheet goes with it, because Metro would make every page wait for an imported one.
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_NAMES = {
  // Some static hosts serve `.mjs` without the JavaScript MIME type that a module worker requires.
  'maplibre-gl-worker.mjs': 'worker.js',
  'maplibre-gl.css': 'maplibre-gl.css',
};

const [projectRoot = '.'] = process.argv.slice(2);
const outputDirectory = path.join(projectRoot, 'public', 'maplibre');
const require = createRequire(import.meta.url);

await mkdir(outputDirectory, { recursive: true });
for (const [sourceName, outputName] of Object.entries(OUTPUT_NAMES)) {
  const sourcePath = require.resolve(`maplibre-gl/dist/${sourceName}`);
  await copyFile(sourcePath, path.join(outputDirectory, outputName));
}
