import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PANEL_WIDTH, space } from '../constants/theme';
import { useIsWide, useScreenWidth } from '../hooks/layout';
import type { OpenRecord } from '../hooks/openRecord';
import { usePanelFocus } from '../hooks/panelFocus';
import { useSiteName } from '../hooks/site';
import { Button } from './Button';
import { DockContext } from './dock';
import { IconButton } from './RoundButton';
import { Screen, type ScreenFrameProps } from './Screen';
import type { Action } from './SectionLabel';

/** With less room, Add is an icon alone. */
const LABELLED_FROM = 560;

interface Props extends Omit<ScreenFrameProps, 'width' | 'scroll'> {
  /** Left out for a role that may not add. */
  add?: Action;
  open?: OpenRecord;
  /** The open record, as a `Screen` or a `DockingSheet`. */
  renderDetail?: (id: string) => ReactNode;
}

/** A list over the whole width, with Add at the header's end and the open record docked beside it. */
export function ListScreen({
  add,
  open,
  renderDetail,
  actions,
  ...screen
}: Props): ReactElement {
  const siteName = useSiteName();
  const wide = useIsWide();
  const dock = useRef<View>(null);
  usePanelFocus(dock, open?.id);
  return (
    <View style={styles.row}>
      <View style={styles.list}>
        <Screen
          subtitle={siteName}
          {...screen}
          width="full"
          scroll={false}
          actions={
            <>
              {actions}
              {add && <AddButton {...add} besidePanel={Boolean(open?.id)} />}
            </>
          }
        />
      </View>
      {open?.id && (
        <View
          key={open.id}
          ref={dock}
          style={wide ? styles.beside : styles.over}
        >
          <DockContext value={open.close}>
            {renderDetail?.(open.id)}
          </DockContext>
        </View>
      )}
    </View>
  );
}

export function AddButton({
  besidePanel,
  ...action
}: Action & { besidePanel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const room = useScreenWidth() - (besidePanel ? PANEL_WIDTH : 0);
  return room >= LABELLED_FROM ? (
    <Button
      compact
      icon="plus"
      label={t('add')}
      accessibilityLabel={action.label}
      onPress={action.onPress}
    />
  ) : (
    <IconButton icon="plus" {...action} />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  beside: { width: PANEL_WIDTH + 2 * space.md },
  over: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
