import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '../constants/theme';
import { useIsWide } from '../hooks/layout';
import { DockContext } from './dock';
import { DockingSheet } from './DockingSheet';
import { HeaderBadgeContext } from './headerBadge';
import { KeyboardSpace } from './KeyboardSpace';
import { Column, Row } from './Layout';
import { IconButton } from './RoundButton';
import { Text } from './Text';

const WIDTHS = { narrow: 600, normal: 820, wide: 1200, full: '100%' } as const;

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: ScreenFrameProps): ReactElement {
  const closeDock = useContext(DockContext);
  if (!closeDock) return <WholeScreen {...props} />;
  const { title, subtitle, actions, footer, children } = props;
  return (
    <DockingSheet
      visible
      title={title}
      subtitle={subtitle}
      badge={actions}
      footer={footer}
      onClose={closeDock}
    >
      <Column gap="md">{children}</Column>
    </DockingSheet>
  );
}

function WholeScreen({
  title,
  subtitle,
  actions,
  scroll = true,
  width = 'normal',
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const badge = useContext(HeaderBadgeContext);
  const [canGoBack] = useState(() => (navigation.getState()?.index ?? 0) > 0);
  // With a mouse, Save belongs under the last field and not at the window's edge.
  const footerFollows = wide && scroll && Boolean(footer);
  const inset = footer ? 0 : bottom;
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardSpace>
      <View style={styles.header}>
        <Row gap="xs" style={[column, styles.bar, wide && styles.barWide]}>
          {canGoBack && (
            <IconButton
              icon="arrow-left"
              label={t('back')}
              onPress={() => navigation.dispatch(StackActions.pop())}
            />
          )}
          <View style={[styles.titles, !canGoBack && styles.alone]}>
            <Text
              role="heading"
              aria-level={1}
              variant="heading"
              numberOfLines={5}
              style={styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="glow" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {badge}
          {actions}
        </Row>
      </View>
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            // A keyboard must be able to scroll a screen that has no controls.
            tabIndex={0}
            style={footerFollows && styles.hug}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: space.md + inset },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[
              column,
              styles.content,
              styles.fixed,
              { paddingBottom: inset },
            ]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View
            style={[!footerFollows && styles.footer, { paddingBottom: bottom }]}
          >
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hug: { flexGrow: 0 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    backgroundColor: palette.header,
    borderBottomWidth: 1,
    borderBottomColor: palette.raised,
  },
  bar: { minHeight: 64, paddingHorizontal: space.xs },
  barWide: { paddingRight: space.md },
  titles: { flex: 1, paddingVertical: space.xs, paddingRight: space.xs },
  alone: { paddingLeft: 12 },
  title: { fontSize: 20, lineHeight: 26 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  fixed: { flex: 1, gap: space.sm },
  footer: { borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
});
