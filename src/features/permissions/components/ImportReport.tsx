import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ImportChange,
  ImportProblem,
  ImportResult,
} from '../../../../domain/permissionImport';
import { useProblemWords } from '../../../shared/api';
import {
  Badge,
  Notice,
  Row,
  StatusCard,
  Text,
} from '../../../shared/components';
import type { ImportSteps } from '../hooks/useImportSteps';
import { FoldedList } from './FoldedList';

const ROWS_NAMED = 10;

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation('imports');
  const problemWords = useProblemWords();
  const { row, column, cause, value, otherRow, otherHolder } = problem;
  const other = otherRow ? t('row', { row: otherRow }) : otherHolder;
  return (
    <StatusCard tone="warn">
      <Text variant="small" tone="soft">
        {[t('row', { row }), column, value].filter(Boolean).join(' · ')}
      </Text>
      <Text>
        {other ? `${problemWords(cause)}: ${other}` : problemWords(cause)}
      </Text>
    </StatusCard>
  );
}

function ChangeRow({ change }: { change: ImportChange }): ReactElement {
  const { t } = useTranslation('imports');
  const { holderName, created, fields } = change;
  const said = (field: string, text: string): string => {
    if (field === 'revoked') return t(text ? 'yes' : 'no');
    return text && field === 'kind' ? t(`kinds.${text}`) : text || t('empty');
  };
  const details = fields.map(({ field, from, to }) => {
    const values = created
      ? said(field, to)
      : `${said(field, from)} → ${said(field, to)}`;
    return `${t(`fields.${field}`)}: ${values}`;
  });
  return (
    <StatusCard tone={created ? 'ok' : 'glow'}>
      <Text>{holderName}</Text>
      <Text variant="small" tone="soft">
        {[t('row', { row: change.row }), ...details].join(' · ')}
      </Text>
    </StatusCard>
  );
}

/** What a dry run would do, or what the import did. */
export function ImportReport({
  result,
  stage,
}: {
  result: ImportResult;
  stage: ImportSteps['stage'];
}): ReactElement {
  const { t } = useTranslation('imports');
  const { created, updated, unchanged, problems, changes, stillRevoked } =
    result;
  const saved = stage === 'saved';
  const ignored = result.columns.filter(
    ({ field, heading, example }) => !field && heading && example,
  );
  const skipped = new Set(problems.map(({ row }) => row)).size;
  const rows =
    stillRevoked.slice(0, ROWS_NAMED).join(', ') +
    (stillRevoked.length > ROWS_NAMED ? ', …' : '');
  return (
    <>
      <StatusCard outlined tone={saved ? 'ok' : 'glow'}>
        <Text variant="heading" role="status">
          {t(saved || stage === 'unsure' ? stage : 'dryRun')}
        </Text>
        <Row wrap>
          <Badge tone="ok" label={t('created', { count: created })} />
          <Badge tone="glow" label={t('updated', { count: updated })} />
          <Badge label={t('unchanged', { count: unchanged })} />
          {skipped > 0 && (
            <Badge
              tone="warn"
              label={t(saved ? 'skipped' : 'withProblems', { count: skipped })}
            />
          )}
        </Row>
      </StatusCard>
      {!saved && ignored.length > 0 && (
        <Notice>
          {t('ignored', {
            headings: ignored.map(({ heading }) => heading).join(', '),
          })}
        </Notice>
      )}
      {stillRevoked.length > 0 && (
        <Notice>
          {t('stillRevoked', { count: stillRevoked.length, rows })}
        </Notice>
      )}
      <FoldedList title={t('problemsTitle')} items={problems}>
        {(problem, index) => <ProblemRow key={index} problem={problem} />}
      </FoldedList>
      {!saved && (
        <FoldedList
          title={
            changes.length < created + updated
              ? t('firstChanges', { count: changes.length })
              : t('changes')
          }
          items={changes}
        >
          {change => <ChangeRow key={change.row} change={change} />}
        </FoldedList>
      )}
    </>
  );
}
