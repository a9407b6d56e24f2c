import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lockedBy } from '../../../../domain/words/emergencies';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  DockingSheet,
  IconRow,
  Notice,
  Text,
} from '../../../shared/components';
import {
  useCan,
  useIsWide,
  useLanguage,
  useNow,
  useSiteTime,
} from '../../../shared/hooks';
import { usePanelFocus } from '../../../shared/hooks/panelFocus';
import { useIsLive } from '../../../store/site';
import { CommandFlow, useCommandFlow } from '../../commands';
import { StartRollCall } from '../../rollCall';
import { silenceAlarm, useIsSounding } from '../hooks/useLockAlarm';
import type { StandingLock } from '../hooks/useLocks';
import { hideLock, showLock } from '../utils/sheetStore';
import { DeniedAttempts } from './DeniedAttempts';
import { LockActions } from './LockActions';
import { RestOfTarget, UnawareMembers } from './LockGaps';
import { MemberList } from './MemberList';
import { NoteForm } from './NoteForm';
import { ReleaseButton } from './ReleaseButton';
import { StillLocked } from './StillLocked';
import { Unrecorded } from './Unrecorded';

export function LockSheet({
  lock,
  locks,
}: {
  lock: StandingLock;
  locks: readonly StandingLock[];
}): ReactElement {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  const language = useLanguage();
  const time = useSiteTime();
  const now = useNow();
  const live = useIsLive();
  // Fixed as it opens: a change remounts the sheet, and turning a tablet would lose what was typed.
  const [modal] = useState(!useIsWide());
  const panel = useRef<View>(null);
  usePanelFocus(panel, lock.key);
  const flow = useCommandFlow();
  const { cancel } = flow;
  // "End the drill?" must not release a lock that has turned real meanwhile.
  useEffect(() => cancel, [lock.drill, cancel]);
  const standing = locks.some(each => each.key === lock.key);
  const sounding = useIsSounding(locks);
  const { record } = lock;
  const commandable = useCan('command') && standing ? record : null;
  const when = {
    time: time.moment(lock.since),
    ago: time.ago(lock.since, now),
  };

  const sheet = (
    <DockingSheet
      modal={modal}
      visible
      onClose={hideLock}
      title={record?.name ?? lock.title}
      subtitle={
        record
          ? t('lockedBy', { ...when, by: lockedBy(record, language) })
          : t('lockedAt', when)
      }
      badge={lock.drill && <Badge tone="warn" label={t('drill')} />}
      footer={
        commandable && <ReleaseButton emergency={commandable} flow={flow} />
      }
    >
      {/* On a phone the sheet keeps the strip's own button out of reach. */}
      {modal && sounding && (
        <Button
          kind="danger"
          icon="volume-off"
          label={t('silence')}
          onPress={silenceAlarm}
        />
      )}
      {locks.some(other => other.key !== lock.key) && (
        <ChipRow>
          {locks.map(each => (
            <Chip
              key={each.key}
              icon="shield-lock"
              label={each.record?.name ?? each.title}
              selected={each.key === lock.key}
              onPress={() => showLock(each.key)}
            />
          ))}
        </ChipRow>
      )}
      {record?.note ? <Text>{record.note}</Text> : null}
      <Unrecorded lock={record} />
      {!live && <Notice tone="warn">{t('notLive')}</Notice>}
      {standing ? (
        <>
          {record && <RestOfTarget record={record} flow={flow} />}
          <UnawareMembers record={record} />
          <CommandFlow flow={flow} />
          {record && (
            <StartRollCall
              kind="outline"
              compact
              emergencyId={record.id}
              drill={record.drill}
              onOpen={hideLock}
            />
          )}
          <MemberList record={record} />
          {commandable && <LockActions emergency={commandable} flow={flow} />}
          {record && <DeniedAttempts emergency={record} />}
        </>
      ) : (
        <>
          <Notice tone="ok">{t(lock.drill ? 'drillEnded' : 'released')}</Notice>
          {record && <StillLocked record={record} />}
        </>
      )}
      {record && (
        <>
          <NoteForm emergencyId={record.id} />
          <IconRow
            icon="timeline-text"
            title={t('openRecord')}
            onPress={() => navigation.navigate('Emergency', { id: record.id })}
          />
        </>
      )}
    </DockingSheet>
  );
  return modal ? (
    sheet
  ) : (
    <View ref={panel} style={styles.panel}>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
