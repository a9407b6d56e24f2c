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
import { useIsCovered } from '../../../shared/hooks/layout';
import { useDesk, type Slot } from '../../../store/desk';
import { useCoverEdge } from '../../../store/sheetCover';
import { useTouchProps } from '../hooks/listPresence';
import { useDenialBehind } from '../hooks/useDenialBehind';
import { useNeedTitle } from '../hooks/useNeedTitle';
import { mostUrgent } from '../utils/needs';
import { ChimeHeldBack, MuteButton } from './Chime';
import { DENIAL_BEHIND_HEIGHT, DenialBehind } from './DenialBehind';
import { DeskHeading } from './DeskHeading';
import { NeedSlot } from './NeedSlot';

/** The most that a card and its heading take of the screen's height. */
const CARD_SHARE = 0.66;

interface Props {
  screenHeight: number;
  /** What the map's own controls need of that. */
  reserved: number;
  onHeight: (height: number) => void;
}

/** Below the map on a phone or an upright tablet: one card at a time, within reach of the thumb. */
export const DeskSheet = memo(function Sheet(
  props: Props,
): ReactElement | null {
  const slots = useDesk(desk => desk.slots);
  return slots.length > 0 ? <Pages slots={slots} {...props} /> : null;
});

function Pages({
  slots,
  screenHeight,
  reserved,
  onHeight,
}: Props & { slots: readonly Slot[] }): ReactElement {
  const { t } = useTranslation('desk');
  const { bottom } = useSafeAreaInsets();
  /** The cards shown in this round. Only the user or a closed gap replaces the last. */
  const [seen, setSeen] = useState<readonly string[]>([]);
  /** What was listed when the sheet was folded. Anything newer unfolds it. */
  const [foldedOver, fold] = useState<readonly string[]>([]);
  const keys = slots.map(({ key }) => key);
  const folded = keys.every(key => foldedOver.includes(key));
  const arrival = keys.find(key => !foldedOver.includes(key));
  const index = keys.indexOf(seen.at(-1) ?? '');
  const slot = slots[index];
  if (foldedOver.length > 0 && arrival) {
    fold([]);
    setSeen([arrival]);
  } else if (!slot) {
    setSeen([mostUrgent(slots)?.key ?? '']);
  }
  const total = slots.length;
  const others = slots.filter(each => each.need && each !== slot);
  const unseen = others.filter(({ key }) => !seen.includes(key));
  const next = mostUrgent(unseen.length > 0 ? unseen : others);
  const nextTitle = useNeedTitle(next?.need);
  const [height, setHeight] = useState(0);
  useCoverEdge('bottom', useIsCovered() ? 0 : height);
  const [cardHeight, setCardHeight] = useState(0);
  // It goes on top, and only where that does not squeeze the card: nothing may move under a finger.
  const fits = cardHeight + DENIAL_BEHIND_HEIGHT <= screenHeight - reserved;
  const behind = useDenialBehind(slots.filter(each => each !== slot));

  return (
    <View
      {...useTouchProps()}
      role="region"
      aria-label={t('title')}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        onHeight(nativeEvent.layout.height);
      }}
      style={styles.sheet}
    >
      {!folded && fits && behind && (
        <DenialBehind
          {...behind}
          onTurnTo={() => setSeen([...seen, behind.denial.id])}
        />
      )}
      <View
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[
          styles.page,
          { maxHeight: CARD_SHARE * screenHeight, paddingBottom: bottom },
        ]}
      >
        <DeskHeading
          calling
          detail={
            !folded && nextTitle ? t('upNext', { title: nextTitle }) : undefined
          }
          label={
            folded || total === 1
              ? t('counted', { total })
              : t('paged', { number: index + 1, total })
          }
        >
          {!folded && next && (
            <IconButton
              icon="arrow-right"
              label={t('next')}
              onPress={() =>
                setSeen(unseen.length > 0 ? [...seen, next.key] : [next.key])
              }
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
      </View>{' '}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderColor: palette.glow,
    backgroundColor: palette.sheet,
    ...glowShadow,
  },
  page: { flexShrink: 1, paddingTop: space.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  card: { gap: space.sm, paddingHorizontal: 12, paddingBottom: 12 },
});
