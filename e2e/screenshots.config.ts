import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

const DEVICES = [
  {
    name: '320x568',
    width: 320,
    height: 568,
    safeAreaInsets: { top: 20, bottom: 0 },
    fontScale: 1,
  },
  {
    name: '390x844',
    width: 390,
    height: 844,
    safeAreaInsets: { top: 47, bottom: 34 },
    fontScale: 1,
  },
  {
    name: '430x932',
    width: 430,
    height: 932,
    safeAreaInsets: { top: 59, bottom: 34 },
    fontScale: 1,
  },
  {
    name: 'large-text',
    width: 390,
    height: 844,
    safeAreaInsets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
];

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  timeout: 300_000,
  projects: DEVICES.flatMap(({ name, width, height, ...metadata }) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      metadata,
      use: { viewport: { width, height }, colorScheme },
    })),
  ),
});
