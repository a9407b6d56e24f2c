import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { closeTopLayer, useIsModalOpen } from '../../store/layers';
import { DockContext } from '../components/dock';
import { FormContext } from '../forms/formContext';
import { useDismissKey } from '../hooks/dismissKey';
import type { ModalProps } from './types';

const DOUBLE_TAP_MS = 300;
let changedAt = -Infinity;

function noteChange(): void {
  changedAt = Date.now();
}

/** The second half of a double tap must not hit what a dialog has just brought or uncovered. */
function isSecondTap(): boolean {
  return Math.abs(Date.now() - changedAt) < DOUBLE_TAP_MS;
}

/** Draws every `Modal` over its children, and hides those from screen readers meanwhile. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const open = useIsModalOpen();
  useDismissKey(open, closeTopLayer);
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={isSecondTap}>
      <Portal.Host>
        <View aria-hidden={open} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </View>
  );
}

/**
 * A plain view, not a native modal: when two of those come or go together, iOS can leave one
 * behind that blocks all taps. A portal drops the contexts below its host, so they are passed on.
 */
export function Modal({
  label,
  overlaid,
  onClose,
  children,
}: ModalProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useContext(FormContext);
  const dock = useContext(DockContext);
  useEffect(() => {
    Keyboard.dismiss();
    noteChange();
    return noteChange;
  }, []);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <FormContext value={form}>
            <DockContext value={dock}>
              <View
                role="dialog"
                aria-label={label}
                aria-hidden={overlaid}
                onAccessibilityEscape={onClose}
                style={styles.fill}
              >
                {children}
              </View>
            </DockContext>
          </FormContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
