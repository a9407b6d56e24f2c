const DOUBLE_PRESS_MS = 400;
const REACH = 12;

let lastPress: PointerEvent | undefined;

export function watchPresses(): () => void {
  const note = (event: PointerEvent): void => {
    lastPress = event;
  };
  document.addEventListener('pointerup', note, true);
  return () => document.removeEventListener('pointerup', note, true);
}

/** Covers the spot that was just pressed, so that the second half of a double click hits nothing. */
export function absorbSecondPress(): void {
  if (!lastPress || performance.now() - lastPress.timeStamp > DOUBLE_PRESS_MS)
    return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${lastPress.clientX - REACH}px`,
    top: `${lastPress.clientY - REACH}px`,
    width: `${2 * REACH}px`,
    height: `${2 * REACH}px`,
  });
  // The focus stays where the dialog put it.
  cover.onmousedown = event => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), DOUBLE_PRESS_MS);
}
