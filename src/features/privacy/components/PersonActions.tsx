import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonPreview, PersonQuery } from '../../../../domain/privacy';
import { useErrorWords } from '../../../shared/api';
import { Button, Confirmation, Notice, Row } from '../../../shared/components';
import { useErasePerson, useExportPerson } from '../api/privacy';

interface Props {
  query: PersonQuery;
  held: PersonPreview;
  /** The figures on screen are not yet those of `query`. */
  outdated: boolean;
  onErased: () => void;
}

export function PersonActions({
  query,
  held,
  outdated,
  onErased,
}: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const errorWords = useErrorWords();
  const [confirming, setConfirming] = useState(false);
  const save = useExportPerson(query);
  const erase = useErasePerson(query, onErased);

  const permissions = held.permissions.filter(each => each.included);
  const disabled =
    outdated ||
    ![
      permissions.length,
      held.movements,
      held.notes,
      ...Object.values(held.records),
    ].some(Boolean);
  return (
    <>
      {save.error && <Notice tone="danger">{errorWords(save.error)}</Notice>}
      <Row wrap>
        <Button
          grow
          kind="outline"
          label={t('export')}
          disabled={disabled}
          busy={save.isPending}
          onPress={save.mutate}
        />
        <Button
          grow
          kind="dangerOutline"
          label={t('erase')}
          disabled={disabled}
          onPress={() => setConfirming(true)}
        />
      </Row>
      <Confirmation
        danger
        visible={confirming}
        title={t('eraseQuestion', { value: query.value })}
        message={t('eraseEffect', {
          permissions: t('permissions', { count: permissions.length }),
          movements: t('records.movements', { count: held.movements }),
        })}
        confirmLabel={t('erase')}
        busy={erase.isPending}
        error={erase.error}
        onConfirm={erase.mutate}
        onCancel={() => setConfirming(false)}
      >
        {held.notes > 0 && (
          <Notice>{t('blanksNotes', { count: held.notes })}</Notice>
        )}
        {permissions.some(
          ({ status }) => status === 'active' || status === 'upcoming',
        ) && <Notice tone="warn">{t('losesAccess')}</Notice>}
        {Boolean(held.records.blocks) && !query.keepBlocks && (
          <Notice tone="warn">{t('liftsBlocks')}</Notice>
        )}
      </Confirmation>
    </>
  );
}
