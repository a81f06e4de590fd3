import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE = /\/mobile\/(App|src\/.+)\.tsx?$/;
const LIBRARIES =
  /\/node_modules\/react-native-(worklets|gesture-handler|keyboard-controller)\/.+\.[jt]sx?$/;
/** The rest of Reanimated runs on the web as it is, and would double the start-up time. */
const EASINGS = /\/react-native-reanimated\/.+\/Easing\.js$/;

/** Babel is slow, so it sees only files with the directive or a call that takes a worklet. */
const MAY_HOLD_WORKLET =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|Gesture\.\w+)[(<]/;

/** Reanimated learns what a worklet depends on from this Babel plugin, on the web too. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARIES, EASINGS], code: MAY_HOLD_WORKLET },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
