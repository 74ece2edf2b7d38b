import type { Plugin } from 'vite';
import { BASEMAP_FILE_NAME } from '../map/basemapFile';

/** Serves `geoJson` from the dev server and emits it in a build. */
export function createBasemapPlugin(geoJson: string): Plugin {
  return {
    name: 'northstep:basemap',
    configureServer(server) {
      server.middlewares.use(`/${BASEMAP_FILE_NAME}`, (_request, response) => {
        response.setHeader('Content-Type', 'application/geo+json').end(geoJson);
      });
    },
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: BASEMAP_FILE_NAME, source: geoJson });
    },
  };
}
