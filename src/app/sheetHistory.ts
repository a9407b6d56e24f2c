import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';
import type { ScreenEntry } from '../shared/types/navigation';

type Route = NavigationState['routes'][number];

/**
 * Makes a screen's open sheet a step of its own in the history, as a drawer is in React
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
  const hasSheet = (route: Route): boolean =>
    Reflect.get(route.params ?? {}, paramOf(route)) !== undefined;
  const counted = (state: State): State => ({
    ...state,
    history: state.routes
      .slice(0, state.index + 1)
      .flatMap(route =>
        hasSheet(route) ? [route.key, `${route.key} sheet`] : [route.key],
      ),
  });

  return {
    getInitialState: options => counted(stack.getInitialState(options)),
    getRehydratedState: (partial, options) => {
      const state = stack.getRehydratedState(partial, options);
      return state === partial ? state : counted(state);
    },
    getStateForAction: (state, action, options) => {
      const top = state.routes[state.index];
      if (action.type === 'GO_BACK' && top && hasSheet(top)) {
        const closed = {
          ...top,
          params: { ...top.params, [paramOf(top)]: undefined },
        };
        return counted({
          ...state,
          routes: state.routes.map(route => (route === top ? closed : route)),
        });
      }
      const next = stack.getStateForAction(state, action, options);
      return next !== state && next?.stale === false ? counted(next) : next;
    },
  };
}
