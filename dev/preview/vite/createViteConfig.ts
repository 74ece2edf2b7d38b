import path from 'node:path';
import type { UserConfig } from 'vite';
import type { PreviewConfig } from '../PreviewConfig';
import { createBasemapPlugin } from './basemapPlugin';
import { readBasemap } from './readBasemap';
import { createWorkletsPlugin } from './workletsPlugin';

const ROOT_DIRECTORY = path.dirname(__dirname);

// React Native libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

interface PreviewOptions {
  isDevelopment: boolean;
  /** The server that /api proxies to. Without it, the app gets the fake GeoApi. */
  apiUrl?: string;
  /** The extract to draw. Without it, the map shows the sample town. */
  extractPath?: string;
}

export async function createViteConfig({
  isDevelopment,
  apiUrl,
  extractPath,
}: PreviewOptions): Promise<UserConfig> {
  const basemap = await readBasemap(extractPath);
  const previewConfig: PreviewConfig = {
    isFakeApi: apiUrl === undefined,
    startPosition: basemap.startPosition,
  };

  return {
    root: ROOT_DIRECTORY,
    plugins: [createWorkletsPlugin(), createBasemapPlugin(basemap.geoJson)],
    define: { __DEV__: isDevelopment, global: 'globalThis', PREVIEW_CONFIG: previewConfig },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
    },
    server: {
      host: '127.0.0.1',
      proxy: apiUrl
        ? { '/api': { target: apiUrl, rewrite: url => url.replace(/^\/api/, '') } }
        : {},
    },
    build: {
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(fileName => path.join(ROOT_DIRECTORY, fileName)),
      },
    },
  };
}
