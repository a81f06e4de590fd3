import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE = /\/mobile\/(App|src\/.+)\.tsx?$/;
const LIBRARIES =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/.+\.[jt]sx?$/;

/** Reanimated learns what a worklet depends on from this Babel plugin, on the web too. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARIES], code: /worklet|reanimated|gesture/i },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
