import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { statusAt, type Permission } from '../../../../domain/permission';
import { MINUTE } from '../../../../domain/time';
import {
  Badge,
  EmptyState,
  IconText,
  RecordTable,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useNow, useSiteTime, type OpenRecord } from '../../../shared/hooks';
import { useExpectedVisitors } from '../api/permissions';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { validityOf } from '../utils/sharing';

const TONES = {
  expected: 'glow',
  arrived: 'ok',
  missed: 'faint',
  revoked: 'danger',
} as const;

function arrivalOf(pass: Permission, now: number): keyof typeof TONES {
  if (pass.arrivedAt) return 'arrived';
  if (pass.revoked) return 'revoked';
  return statusAt(validityOf(pass), now) === 'expired' ? 'missed' : 'expected';
}

/** The visitor passes of the site's present date, earliest first. */
export function ExpectedTab({ open }: { open: OpenRecord }): ReactElement {
  const { t } = useTranslation('visitors');
  const words = usePermissionWords();
  const { day, moment } = useSiteTime();
  const now = useNow(MINUTE);
  const query = useExpectedVisitors(day(now));
  const items = [...query.items].sort((one, other) =>
    one.validFrom.localeCompare(other.validFrom),
  );
  const tally = (arrival: keyof typeof TONES): number =>
    items.filter(pass => arrivalOf(pass, now) === arrival).length;

  const span = ({ validFrom, validTo }: Permission): string =>
    `${moment(validFrom)} – ${validTo ? moment(validTo) : ''}`;
  function badge(pass: Permission): ReactElement {
    const arrival = arrivalOf(pass, now);
    const label =
      arrival === 'revoked'
        ? t('permissions:status.revoked')
        : t(arrival, { time: pass.arrivedAt && moment(pass.arrivedAt) });
    return <Badge tone={TONES[arrival]} label={label} />;
  }

  return (
    <>
      {items.length > 0 && !query.hasNextPage && (
        <Text variant="small" tone="soft" figures>
          {t('tally', {
            expected: tally('expected'),
            arrived: tally('arrived'),
          })}
        </Text>
      )}
      <RecordTable
        query={{ ...query, items }}
        selectedId={open.id}
        onPress={({ id }) => open.show(id)}
        columns={[
          {
            key: 'name',
            title: t('visitor'),
            render: ({ holderName }) => holderName,
          },
          { key: 'host', title: t('host'), render: ({ host }) => host },
          { key: 'time', title: t('time'), render: span },
          {
            key: 'credentials',
            title: t('permissions:credentials'),
            from: 760,
            render: words.credentials,
          },
          { key: 'arrival', title: t('arrival'), render: badge },
        ]}
        renderCard={pass => (
          <StatusCard
            tone={TONES[arrivalOf(pass, now)]}
            onPress={() => open.show(pass.id)}
          >
            <TitleRow title={pass.holderName}>{badge(pass)}</TitleRow>
            <IconText icon="account-arrow-right-outline">
              {t('visits', { host: pass.host })}
            </IconText>
            <IconText icon="clock-outline">
              {`${span(pass)} · ${words.credentials(pass)}`}
            </IconText>
          </StatusCard>
        )}
        empty={
          <EmptyState
            icon="account-clock-outline"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </>
  );
}
