import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { InitialState, LinkingOptions } from '@react-navigation/native';
import type { Routes, ScreenEntry } from '../shared/types/navigation';

const ROOT = 'app';

/** Every address gets the home screen beneath it, so that Back always leads somewhere. */
export function linkingFor(screens: ScreenEntry[]): LinkingOptions<Routes> {
  const hidden = new Map<string, string[] | undefined>(
    screens.map(screen => [screen.name, screen.hiddenParams]),
  );
  return {
    prefixes: ['barrieraccess://'],
    config: {
      path: ROOT,
      initialRouteName: screens[0]?.name,
      screens: Object.fromEntries(
        screens.map(({ name, path }) => [name, path]),
      ),
    },
    getPathFromState: (state, config) => {
      const { name = '', params = {} } = findFocusedRoute(state) ?? {};
      const shown = Object.entries(params).filter(
        ([key, value]) =>
          value !== undefined && !hidden.get(name)?.includes(key),
      );
      return getPathFromState(
        { routes: [{ name, params: Object.fromEntries(shown) }] },
        config,
      );
    },
  };
}

export function stateOfUrl(
  url: string | null,
  linking: LinkingOptions<Routes>,
): InitialState | undefined {
  const path = url?.replace(/^(https?:\/\/[^/]+|barrieraccess:\/\/)/, '');
  return path ? getStateFromPath(path, linking.config) : undefined;
}
