import type * as MapLibre from 'maplibre-gl';

import type { MapLibreCanvas } from './MapLibreCanvas';

interface MapModules {
  MapLibreCanvas: typeof MapLibreCanvas;
  maplibre: typeof MapLibre;
}

/** React delays a commit until a rendered `<link>` has loaded, which drops keystrokes meanwhile. */
function loadStylesheet(href: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const link = Object.assign(document.createElement('link'), { rel: 'stylesheet', href });
    link.onload = () => resolve();
    link.onerror = () => {
      link.remove();
      reject(new Error(`The stylesheet ${href} did not load`));
    };
    document.head.prepend(link);
  });
}

/**
 * Imports MapLibre directly, as its React wrapper does. With a static import in the canvas's chunk,
 * Metro would move it to the common chunk that every page loads.
 */
export async function loadMapModules(): Promise<MapModules> {
  const [canvasModule, maplibre] = await Promise.all([
    import('./MapLibreCanvas'),
    import('maplibre-gl'),
  ]);
  // scripts/copyMapLibreWorker.mjs writes this file. The version invalidates cached copies.
  await loadStylesheet(`/maplibre/maplibre-gl.css?v=${maplibre.getVersion()}`);
  return { MapLibreCanvas: canvasModule.MapLibreCanvas, maplibre };
}
