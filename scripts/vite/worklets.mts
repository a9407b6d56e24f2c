import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const animates = /react-native-(reanimated|gesture-handler|worklets)/;
const holdsWorklets =
  /['"]worklet['"]|use(Animated|Derived|Frame)\w+\(|Gesture\b|with(Timing|Spring)\(/;

/** Without the worklets transform, animations freeze in a browser and report nothing. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: holdsWorklets },
      async handler(code, id) {
        if (!animates.test(id) && !animates.test(code)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: id.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
            ],
          ],
        });
        return result?.code ?? null;
      },
    },
  };
}
