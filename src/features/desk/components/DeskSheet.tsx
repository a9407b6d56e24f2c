import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components';
import {
  glowShadow,
  palette,
  radii,
  space,
} from '../../../shared/constants/theme';
import { useDesk, type Slot } from '../../../store/desk';
import { useCoverEdge } from '../../../store/sheetCover';
import { useTouchProps } from '../hooks/listPresence';
import { isSomeoneWaiting } from '../utils/needs';
import { ChimeHeldBack, MuteButton } from './Chime';
import { DeskHeading } from './DeskHeading';
import { NeedSlot } from './NeedSlot';

/** Below the map on a phone: one card at a time, within reach of the thumb. */
export const DeskSheet = memo(function Sheet({
  onHeight,
}: {
  onHeight: (height: number) => void;
}): ReactElement | null {
  const slots = useDesk(desk => desk.slots);
  return slots.length > 0 ? <Pages slots={slots} onHeight={onHeight} /> : null;
});

function Pages({
  slots,
  onHeight,
}: {
  slots: readonly Slot[];
  onHeight: (height: number) => void;
}): ReactElement {
  const { t } = useTranslation('desk');
  const { bottom } = useSafeAreaInsets();
  const [shownKey, show] = useState<string>();
  /** What was listed when the sheet was folded. Anything newer unfolds it. */
  const [foldedOver, fold] = useState<readonly string[]>([]);
  const keys = slots.map(({ key }) => key);
  const folded = keys.every(key => foldedOver.includes(key));
  const unseen = keys.find(key => !foldedOver.includes(key));
  if (foldedOver.length > 0 && unseen) {
    fold([]);
    show(unseen);
  }
  const index = Math.max(0, keys.indexOf(shownKey ?? ''));
  const slot = slots[index];
  const total = slots.length;
  // Someone at a barrier comes before an alert or a command. All of a denial's buttons ask first, so a stray tap does no harm.
  const [lastCaller, setLastCaller] = useState<string>();
  const caller = slots.find(({ need }) => need && isSomeoneWaiting(need))?.key;
  const touched = useDesk(desk => desk.touched);
  if (caller !== lastCaller && !touched && slot?.need) {
    setLastCaller(caller);
    if (caller && !isSomeoneWaiting(slot.need)) show(caller);
  }
  const [height, setHeight] = useState(0);
  useCoverEdge('bottom', height);

  return (
    <View
      {...useTouchProps()}
      role="region"
      aria-label={t('title')}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        onHeight(nativeEvent.layout.height);
      }}
      style={[styles.sheet, { paddingBottom: bottom }]}
    >
      <DeskHeading
        calling
        label={
          folded || total === 1
            ? t('counted', { total })
            : t('paged', { number: index + 1, total })
        }
      >
        {!folded && total > 1 && (
          <IconButton
            icon="arrow-right"
            label={t('next')}
            onPress={() => show(keys[(index + 1) % total])}
          />
        )}
        <MuteButton />
        <IconButton
          icon={folded ? 'chevron-up' : 'chevron-down'}
          tone="soft"
          label={t(folded ? 'unfold' : 'fold')}
          onPress={() => fold(folded ? [] : keys)}
        />
      </DeskHeading>
      {!folded && slot && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.card}
        >
          <ChimeHeldBack />
          <NeedSlot key={slot.key} need={slot.need} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    maxHeight: '66%',
    marginHorizontal: -1,
    paddingTop: space.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderColor: palette.glow,
    backgroundColor: palette.sheet,
    ...glowShadow,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  card: { gap: space.sm, paddingHorizontal: 12, paddingBottom: 12 },
});
