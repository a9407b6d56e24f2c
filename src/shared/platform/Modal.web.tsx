import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal as PageModal } from 'react-native';
import { closeLayersOnBack } from './browserBack.web';
import type { ModalProps } from './types';

export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  useEffect(closeLayersOnBack, []);
  return <>{children}</>;
}

/** react-native-web keeps the focus inside it. It takes the role from one that is overlaid, but leaves that to screen readers. */
export function Modal({
  label,
  overlaid,
  onClose,
  children,
}: ModalProps): ReactElement {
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
