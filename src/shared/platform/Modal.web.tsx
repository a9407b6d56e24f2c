import { useEffect, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal as PageModal } from 'react-native';
import { closeLayersOnBack } from './browserBack.web';
import { absorbSecondPress, watchPresses } from './secondPress.web';
import type { ModalProps } from './types';

export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  useEffect(closeLayersOnBack, []);
  useEffect(watchPresses, []);
  return <>{children}</>;
}

/** react-native-web keeps the focus inside it. It takes the role from one that is overlaid, but leaves that to screen readers. */
export function Modal({
  label,
  overlaid,
  onClose,
  children,
}: ModalProps): ReactElement {
  // As it comes and as it goes, something else lies under the pointer.
  useLayoutEffect(() => {
    absorbSecondPress();
    return absorbSecondPress;
  }, []);
  return (
    <PageModal
      transparent
      aria-label={label}
      aria-hidden={overlaid}
      onRequestClose={onClose}
    >
      {children}
    </PageModal>
  );
}
