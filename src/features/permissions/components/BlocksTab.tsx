import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '../../../../domain/block';
import { MINUTE } from '../../../../domain/time';
import {
  Column,
  ConfirmedButton,
  EmptyState,
  IconText,
  RecordTable,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useCan, useNow, useSiteTime } from '../../../shared/hooks';
import { dateTimeFrom } from '../../../shared/utils/dateTimeFrom';
import { ReachNotice } from '../../outage';
import { useBlocks, useLiftBlock } from '../api/blocks';

export function BlocksTab(): ReactElement {
  const { t } = useTranslation('blocks');
  const time = useSiteTime();
  const lift = useLiftBlock();
  const query = useBlocks();
  const now = useNow(MINUTE);
  // Nothing announces that a block has run out.
  const items = query.items.filter(
    ({ until }) => !until || Date.parse(until) > now,
  );
  const mayLift = useCan('block');

  const kindOf = ({ method }: Block): string =>
    t(`permissions:method.${method}`);
  const nameOf = (block: Block): string =>
    block.value ??
    (block.holderName
      ? t('ofHolder', { kind: kindOf(block), name: block.holderName })
      : kindOf(block));
  const setBy = ({ since, by }: Block): string =>
    [dateTimeFrom(now, since, time), by].filter(Boolean).join(' · ');
  const ends = ({ until }: Block): string =>
    until
      ? t('untilTime', { time: dateTimeFrom(now, until, time) })
      : t('untilLifted');
  const liftButton = (block: Block): ReactElement | null =>
    mayLift ? (
      <ConfirmedButton
        compact
        label={t('lift')}
        accessibilityLabel={t('liftNamed', { name: nameOf(block) })}
        question={t('liftQuestion', { name: nameOf(block) })}
        message={t('liftEffect')}
        confirmLabel={t('lift')}
        write={() => lift(block.id)}
      />
    ) : null;

  return (
    <RecordTable
      query={{ ...query, items }}
      columns={[
        { key: 'name', title: t('credential'), render: nameOf },
        {
          key: 'holder',
          title: t('permissions:holder'),
          from: 860,
          render: ({ holderName }) => holderName,
        },
        {
          key: 'reason',
          title: t('reason'),
          flex: 2,
          render: ({ id, reason }) => (
            <Column gap="xs">
              <Text variant="small">{reason}</Text>
              <ReachNotice inline subject="block" id={id} />
            </Column>
          ),
        },
        { key: 'set', title: t('set'), from: 760, render: setBy },
        { key: 'until', title: t('ends'), render: ends },
        { key: 'lift', title: '', width: 120, right: true, render: liftButton },
      ]}
      renderCard={block => (
        <StatusCard tone="danger">
          <TitleRow title={nameOf(block)}>{liftButton(block)}</TitleRow>
          <Text>{block.reason}</Text>
          <ReachNotice inline subject="block" id={block.id} />
          {block.value && block.holderName ? (
            <IconText icon="account-outline">{block.holderName}</IconText>
          ) : null}
          <IconText icon="calendar-blank-outline">{ends(block)}</IconText>
          <IconText icon="hand-back-left-outline" tone="faint">
            {setBy(block)}
          </IconText>
        </StatusCard>
      )}
      empty={
        <EmptyState
          icon="hand-back-left-outline"
          title={t('empty')}
          message={t('emptyHint')}
        />
      }
    />
  );
}
