import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { InitialState, LinkingOptions } from '@react-navigation/native';
import { id } from '../../domain/fields';
import { tab } from '../shared/platform/tab';
import type { Instance } from '../shared/types/instance';
import type { Routes, ScreenEntry } from '../shared/types/navigation';

const ROOT = 'app';
/** The last parameter of an address names its site, unless that is the one which serves the console. */
const SITE_PARAM = /[?&]site=([^&#]*)$/;

/** The base URL of the site that an address names. */
export function siteNamedIn(url: string | null): string | undefined {
  const named = url?.match(SITE_PARAM)?.[1];
  try {
    return named && decodeURIComponent(named);
  } catch {
    return named;
  }
}

function withSite(path: string, site: Instance | undefined): string {
  if (!site || site.baseUrl === tab.origin) return path;
  return `${path}${path.includes('?') ? '&' : '?'}site=${encodeURIComponent(site.baseUrl)}`;
}

/** Undefined for the bare address, which asks for no screen in particular. */
function pathOf(url: string | null): string | undefined {
  const path = url
    ?.replace(/^(https?:\/\/[^/]+|barrieraccess:\/\/)/, '')
    .replace(SITE_PARAM, '');
  return path && path.replace(/\//g, '') !== ROOT ? path : undefined;
}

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
export function linkingFor(
  screens: ScreenEntry[],
  site?: Instance,
): LinkingOptions<Routes> {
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
      const state = getStateFromPath(path.replace(SITE_PARAM, ''), config);
      return state && idsAreSound(state) ? state : undefined;
    },
    getPathFromState: (state, config) => {
      const { name = '', params = {} } = findFocusedRoute(state) ?? {};
      const shown = Object.entries(params).filter(
        ([key, value]) =>
          value !== undefined && !hidden.get(name)?.includes(key),
      );
      const path = getPathFromState(
        { routes: [{ name, params: Object.fromEntries(shown) }] },
        config,
      );
      return withSite(path, site);
    },
  };
}

export function stateOfUrl(
  url: string | null,
  linking: LinkingOptions<Routes>,
): InitialState | undefined {
  const path = pathOf(url);
  return path ? linking.getStateFromPath?.(path, linking.config) : undefined;
}
