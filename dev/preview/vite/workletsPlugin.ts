import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_MODULE_PATTERN =
  /\/(mobile\/src|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet))\/.*\.(js|tsx?)$/;
const WORKLET_SOURCE_PATTERN = /worklet|reanimated|gesture-handler/i;

/** Runs the Babel plugin that Reanimated requires on every platform. Metro runs it for the phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'northstep:worklets',
    transform: {
      filter: { id: WORKLET_MODULE_PATTERN, code: WORKLET_SOURCE_PATTERN },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          // The dev server's dependency scan passes the app's files before their types are removed.
          parserOpts: { plugins: filename.endsWith('.js') ? [] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
        });
        return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
      },
    },
  };
}
