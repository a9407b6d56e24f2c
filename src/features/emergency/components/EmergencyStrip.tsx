import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button, Strip } from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import { useSoundBlocked } from '../../../shared/platform/tones';
import { useIsLive, useSite } from '../../../store/site';
import { silenceAlarm, useLockAlarm } from '../hooks/useLockAlarm';
import {
  coveredBarriers,
  useLocks,
  type StandingLock,
} from '../hooks/useLocks';
import { showLock } from '../utils/sheetStore';

function LockStrip({
  newest,
  count,
  onPress,
}: {
  newest: StandingLock;
  count: number;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const live = useIsLive();
  const tally = useSite(
    useShallow(site => {
      const covered = coveredBarriers(site);
      return {
        secured: covered.filter(barrier => barrier.emergency?.secured).length,
        total: covered.length,
      };
    }),
  );
  return (
    <Strip
      tone="danger"
      icon="shield-lock"
      text={
        count > 1
          ? t('andOthers', { title: newest.title, count: count - 1 })
          : newest.title
      }
      aside={live ? t('tally', tally) : t('tallyUnknown')}
      onPress={onPress}
    />
  );
}

/** Sits above every signed-in screen: the red strip, and the alarm. */
export function EmergencyStrip(): ReactElement {
  const { t } = useTranslation('emergency');
  const locks = useLocks();
  const sounding = useLockAlarm(locks);
  const blocked = useSoundBlocked();
  // A real lock must not hide behind a newer drill.
  const newest = locks.find(lock => !lock.drill) ?? locks[0];

  return (
    <>
      {newest && (
        <View style={styles.bar}>
          <View style={styles.strip}>
            <LockStrip
              newest={newest}
              count={locks.length}
              onPress={() => {
                silenceAlarm();
                showLock(newest.key);
              }}
            />
          </View>
          {sounding && (
            <Button
              compact
              kind="danger"
              icon="volume-off"
              label={t('silence')}
              onPress={silenceAlarm}
            />
          )}
        </View>
      )}
      {sounding && blocked && (
        <Strip tone="warn" icon="volume-mute" text={t('soundBlocked')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    backgroundColor: palette.dangerFill,
  },
  strip: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
