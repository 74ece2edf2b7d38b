import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig } from 'vite';
import type * as configModule from './vite/createViteConfig';

// Vite leaves a config file's package imports to Node, which cannot load @northstep/core's TypeScript.
const { createViteConfig }: typeof configModule = requireTypeScript(
  './vite/createViteConfig.ts',
  import.meta.url,
);

export default defineConfig(({ command }) =>
  createViteConfig({
    isDevelopment: command === 'serve',
    apiUrl: process.env.PREVIEW_API_URL || undefined,
    extractPath: process.env.PREVIEW_EXTRACT_PATH || undefined,
  }),
);
