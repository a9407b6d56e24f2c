import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';
import { LOCK_PARAM } from '../shared/services/rootNavigation';
import type { ScreenEntry } from '../shared/types/navigation';

type Route = NavigationState['routes'][number];

function isOpen(route: Route, param: string): boolean {
  return Reflect.get(route.params ?? {}, param) !== undefined;
}

function withClosed<State extends NavigationState>(
  state: State,
  param: string,
  where: (route: Route) => boolean,
): State {
  const routes = state.routes.map(route =>
    where(route)
      ? { ...route, params: { ...route.params, [param]: undefined } }
      : route,
  );
  return { ...state, routes };
}

/** An emergency lock's sheet gives way to whichever screen or sheet is asked for next. */
function closesLockSheet(
  { type, payload }: NavigationAction,
  sheetParam: string,
): boolean {
  const params = Reflect.get(payload ?? {}, 'params') ?? {};
  if (type === 'RESET' || Reflect.has(params, LOCK_PARAM)) return false;
  return type !== 'SET_PARAMS' || Reflect.has(params, sheetParam);
}

/**
 * Makes each open sheet a step of its own in the history, as a drawer is in React
 * Navigation: Back closes it before it leaves the screen, and Forward opens it again.
 */
export function withSheetHistory<
  State extends NavigationState,
  Action extends NavigationAction,
>(
  stack: Router<State, Action>,
  screens: ScreenEntry[],
): Partial<Router<State, Action>> {
  const paramOf = ({ name }: Route): string =>
    screens.find(screen => screen.name === name)?.sheetParam ?? 'openId';
  const sheetsOf = (route: Route): string[] =>
    [paramOf(route), LOCK_PARAM].filter(param => isOpen(route, param));
  const counted = (state: State): State => ({
    ...state,
    history: state.routes
      .slice(0, state.index + 1)
      .flatMap(route => [
        route.key,
        ...sheetsOf(route).map(param => `${route.key} ${param}`),
      ]),
  });

  return {
    getInitialState: options => counted(stack.getInitialState(options)),
    getRehydratedState: (partial, options) => {
      const state = stack.getRehydratedState(partial, options);
      return state === partial ? state : counted(state);
    },
    getStateForAction: (state, action, options) => {
      const top = state.routes[state.index];
      // The Back key names no source. A screen that goes back, as a saved form does, does not mean the lock's sheet.
      const topSheet =
        top &&
        sheetsOf(top)
          .filter(param => param !== LOCK_PARAM || !action.source)
          .at(-1);
      if (action.type === 'GO_BACK' && topSheet)
        return counted(withClosed(state, topSheet, route => route === top));
      const next = stack.getStateForAction(state, action, options);
      if (next === state || next?.stale !== false) return next;
      return counted(
        top && closesLockSheet(action, paramOf(top))
          ? withClosed(next, LOCK_PARAM, route => isOpen(route, LOCK_PARAM))
          : next,
      );
    },
  };
}
