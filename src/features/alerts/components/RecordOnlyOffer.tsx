import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRecordOnly } from '../../../../domain/barrier';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  IconText,
  Notice,
  Row,
  Text,
} from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useRecordOnly } from '../api/alerts';

/** On a "Forced open" warning: for a gate whose own remotes would raise one at every opening. */
export function RecordOnlyOffer({
  barrierId,
}: {
  barrierId: string;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const errorWords = useErrorWords();
  const barrier = useBarrier(barrierId);
  const mayEdit = useCan('administer');
  const choose = useRecordOnly(barrierId);
  if (!barrier || !mayEdit) return null;
  if (isRecordOnly(barrier))
    return (
      <IconText icon="bell-off-outline">{t('recordOnly.chosen')}</IconText>
    );
  return (
    <>
      <Text variant="small" tone="soft">
        {t('recordOnly.offer')}
      </Text>
      <Row>
        <Button
          compact
          kind="outline"
          label={t('recordOnly.choose')}
          busy={choose.isPending}
          onPress={() => choose.mutate()}
        />
      </Row>
      {choose.error && (
        <Notice tone="danger">{errorWords(choose.error)}</Notice>
      )}
    </>
  );
}
