import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeEnrolment } from '../../../../domain/user';
import { Column, Text } from '../../../shared/components';
import { QrCode } from '../../../shared/components/QrCode';

export function EnrolmentCode({
  enrolment,
}: {
  enrolment: CodeEnrolment;
}): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Column gap={12}>
      <Text tone="soft">{t('codes.scan')}</Text>
      <QrCode value={enrolment.uri} label={t('codes.qrLabel')} />
      <Text variant="small" tone="faint" center>
        {t('codes.orType')}
      </Text>
      <Text selectable variant="strong" center figures>
        {enrolment.secret.replace(/(.{4})(?=.)/g, '$1 ')}
      </Text>
    </Column>
  );
}
