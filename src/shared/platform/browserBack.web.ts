import type { Cancel } from '../../../domain/clock';
import { closeTopLayer, useLayers } from '../../store/layers';

/** Copies of the first entry, which exist only so that Back does not leave the page from under a dialog. */
const spareKeys = new Set<string | null>();

const INPUTS = ['pointerdown', 'keydown'];

/**
 * While a dialog or sheet is open, Back closes it and the step is undone before the navigator
 * hears of it. A browser lets a page refuse only one Back in a row, so it cannot simply be refused.
 */
export function closeLayersOnBack(): Cancel | undefined {
  const { navigation, history } = window;
  if (!navigation) return undefined;
  const position = (): number => navigation.currentEntry?.index ?? 0;
  let next: (() => void) | null = null;
  // A dialog that Back itself opens is a form's question. The navigator is then undoing the step, which a new entry would cut off.
  let lastInputWasBack = false;
  const onInput = (): void => {
    lastInputWasBack = false;
  };

  const onNavigate = ({
    navigationType,
    userInitiated,
    destination,
  }: NavigateEvent): void => {
    if (
      navigationType !== 'traverse' ||
      !userInitiated ||
      !destination.sameDocument
    )
      return;
    const steps = position() - destination.index;
    lastInputWasBack = steps > 0;
    if (steps <= 0) return;
    if (useLayers.getState().layers.length > 0) {
      next = () => {
        next = closeTopLayer;
        history.go(steps);
      };
    } else if (steps === 1 && spareKeys.has(destination.key)) {
      next = () => history.back();
    }
  };
  const onPopState = (event: PopStateEvent): void => {
    const step = next;
    if (!step) return;
    next = null;
    event.stopImmediatePropagation();
    step();
  };
  const stopWatching = useLayers.subscribe(({ layers }) => {
    if (
      layers.length === 0 ||
      lastInputWasBack ||
      navigation.entries()[position() - 1]?.sameDocument
    )
      return;
    spareKeys.add(navigation.currentEntry?.key ?? null);
    history.pushState(history.state, '');
  });

  navigation.addEventListener('navigate', onNavigate);
  window.addEventListener('popstate', onPopState, true);
  for (const type of INPUTS) window.addEventListener(type, onInput, true);
  return () => {
    for (const type of INPUTS) window.removeEventListener(type, onInput, true);
    stopWatching();
    navigation.removeEventListener('navigate', onNavigate);
    window.removeEventListener('popstate', onPopState, true);
  };
}
