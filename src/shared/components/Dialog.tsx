import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  dangerShadow,
  glowShadow,
  palette,
  radii,
  space,
} from '../constants/theme';
import type { Tone } from '../constants/theme';
import { useIsWide } from '../hooks/layout';
import type { IconName } from '../platform/Icon';
import { IconDisc } from './IconRow';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  icon?: IconName;
  tone?: Tone;
  actions?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  title,
  icon,
  tone,
  actions,
  scroll = true,
  children,
}: DialogProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  if (!visible) return null;
  // The title scrolls too, or a long one would push the buttons off the screen.
  const content = (
    <>
      <Row gap={12}>
        {icon && <IconDisc icon={icon} tone={tone} />}
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
      {children}
    </>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[
          styles.stage,
          wide && styles.stageWide,
          { marginBottom: bottom },
        ]}
      >
        <View style={[styles.dialog, tone === 'danger' && styles.danger]}>
          {scroll ? (
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
            >
              {content}
            </ScrollView>
          ) : (
            content
          )}
          {actions ? <Row wrap>{actions}</Row> : null}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // On a phone the buttons sit within reach of the thumb.
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 12,
    pointerEvents: 'box-none',
  },
  stageWide: { justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    gap: space.md,
    padding: 20,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.sheet,
    ...glowShadow,
  },
  danger: { borderColor: palette.danger, ...dangerShadow },
  title: { flex: 1 },
  scroller: { flexGrow: 0, flexShrink: 1, margin: -space.xs },
  body: { gap: space.md, padding: space.xs },
});
