import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../../../domain/permissionImport';
import {
  ConfirmedButton,
  IconRow,
  Notice,
  Toggle,
} from '../../../shared/components';
import { useBulkEdit } from '../api/permissions';
import { FoldedList } from './FoldedList';

/** Those who have access and are not in the file. An import leaves them alone, so revoking is a step of its own. */
export function MissingHolders({
  missing,
}: {
  missing: NonNullable<ImportResult['missing']>;
}): ReactElement | null {
  const { t } = useTranslation('imports');
  const edit = useBulkEdit();
  const [kept, setKept] = useState<string[]>([]);
  const ids = missing.map(({ id }) => id).filter(id => !kept.includes(id));
  const count = ids.length;
  if (missing.length === 0) return null;
  if (edit.data)
    return (
      <Notice tone="ok">{t('revoked', { count: edit.data.updated })}</Notice>
    );
  return (
    <>
      <FoldedList
        title={t('missing', { count: missing.length })}
        items={missing}
      >
        {({ id, holderName, company }) => (
          <IconRow
            key={id}
            icon="account-off-outline"
            title={holderName}
            detail={company}
            right={
              <Toggle
                label={t('revokeNamed', { name: holderName })}
                value={!kept.includes(id)}
                onRequest={on =>
                  setKept(on ? kept.filter(each => each !== id) : [...kept, id])
                }
              />
            }
          />
        )}
      </FoldedList>
      <ConfirmedButton
        kind="dangerOutline"
        disabled={count === 0}
        label={t('revoke', { count })}
        question={t('revokeQuestion', { count })}
        message={t('revokeEffect')}
        confirmLabel={t('revokeConfirm')}
        write={() => edit.mutateAsync({ ids, revoked: true })}
      />
    </>
  );
}
