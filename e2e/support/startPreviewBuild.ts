import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createViteConfig } from '@northstep/dev/preview/vite/createViteConfig';
import { build, mergeConfig, preview } from 'vite';

/** Builds the preview for production and serves it on a free port. */
export async function startPreviewBuild(options: { apiUrl?: string; extractPath?: string }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'northstep-preview-'));
  const config = mergeConfig(await createViteConfig({ ...options, isDevelopment: false }), {
    configFile: false,
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { port: 0 },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
