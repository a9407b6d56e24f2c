import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DockingSheet,
  IconRow,
  Notice,
  SectionLabel,
  Toggle,
} from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import { useBarrierIds } from '../../../store/site';
import { useLockTargets } from '../api/useLockTargets';
import type { LockTarget } from '../utils/lockTarget';

export function TargetSheet({
  onPick,
  onClose,
}: {
  onPick(target: LockTarget, drill?: { name: string }): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const query = useLockTargets();
  const groups =
    query.data?.items.filter(group => group.barrierIds.length > 0) ?? [];
  const siteName = useSiteName();
  const barrierCount = useBarrierIds().length;
  const [drill, setDrill] = useState(false);
  const pick = (target: LockTarget, name: string): void =>
    onPick(target, drill ? { name } : undefined);

  return (
    <DockingSheet
      modal
      visible
      title={t(drill ? 'whatToDrill' : 'whatToLock')}
      onClose={onClose}
      footer={
        <IconRow
          icon="school"
          tone="warn"
          title={t('drill')}
          detail={t('drillHint')}
          right={
            <Toggle label={t('drill')} value={drill} onRequest={setDrill} />
          }
        />
      }
    >
      <IconRow
        icon="shield-lock"
        tone="danger"
        title={t('wholeSite')}
        detail={
          barrierCount > 0
            ? `${siteName} · ${t('barrierCount', { count: barrierCount })}`
            : siteName
        }
        onPress={() => pick({ site: true }, siteName)}
      />
      {query.isError && !query.data && (
        <Notice
          tone="warn"
          action={{ label: t('retry'), onPress: () => void query.refetch() }}
        >
          {t('groupsUnknown')}
        </Notice>
      )}
      {groups.length > 0 && <SectionLabel>{t('groups')}</SectionLabel>}
      {groups.map(({ id, name, barrierIds }) => (
        <IconRow
          key={id}
          icon="select-group"
          tone="danger"
          title={name}
          detail={t('barrierCount', { count: barrierIds.length })}
          onPress={() => pick({ groupId: id }, name)}
        />
      ))}
    </DockingSheet>
  );
}
