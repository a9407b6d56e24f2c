import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { InitialState, LinkingOptions } from '@react-navigation/native';
import { id } from '../../domain/fields';
import type { Routes, ScreenEntry } from '../shared/types/navigation';

const ROOT = 'app';

/** Screens put ids into request paths, so a link must not carry anything else in their place. */
function idsAreSound(state: InitialState): boolean {
  return Object.entries(findFocusedRoute(state)?.params ?? {}).every(
    ([key, value]) =>
      !/^id$|Id$/.test(key) ||
      value === undefined ||
      id.safeParse(value).success,
  );
}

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
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      return state && idsAreSound(state) ? state : undefined;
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
  // The bare address asks for no screen in particular.
  if (!path || path.replace(/\//g, '') === ROOT) return undefined;
  return linking.getStateFromPath?.(path, linking.config);
}
