import { createContext, useContext, useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';

/** A modal that is unmounted reports no end of its dismissal. */
const DISMISSAL_MS = 150;

/** For closing a modal after the one over it. If both go at once, the lower one stays and blocks all taps. */
export function afterDismissal(run: () => void): void {
  setTimeout(run, DISMISSAL_MS);
}

/** For the screen, or the modal around this one: how to show each modal that it is asked for, oldest first. */
const QueueContext = createContext<(() => void)[]>([]);

/**
 * Shows from its turn until it is unmounted. A view controller refuses a second modal while
 * one is up or leaving, and React Native never asks again: it would stay unseen and block all taps.
 */
export function Modal(props: Omit<ModalProps, 'visible'>): ReactElement | null {
  const queue = useContext(QueueContext);
  const [innerQueue] = useState<typeof queue>([]);
  const [shown, setShown] = useState(false);

  useLayoutEffect(() => {
    const show = (): void => setShown(true);
    const leave = (): void => void queue.splice(queue.indexOf(show), 1);
    if (queue.push(show) === 1) show();
    return () => {
      if (queue[0] !== show) return leave();
      afterDismissal(() => {
        leave();
        queue[0]?.();
      });
    };
  }, [queue]);

  return shown ? (
    <QueueContext value={innerQueue}>
      <NativeModal {...props} />
    </QueueContext>
  ) : null;
}
