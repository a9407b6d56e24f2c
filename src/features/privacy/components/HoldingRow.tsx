import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonPreview } from '../../../../domain/privacy';
import { IconRow, Toggle } from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';

interface Props {
  holding: PersonPreview['permissions'][number];
  included: boolean;
  onSwitch: () => void;
}

export function HoldingRow({
  holding,
  included,
  onSwitch,
}: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const time = useSiteTime();
  const { holderName, company, credentials, status, validFrom, handedOnAt } =
    holding;
  const at = handedOnAt ?? validFrom;
  const state = t(
    `permission.${handedOnAt ? 'handedOn' : (status ?? 'deleted')}`,
    {
      date: at && time.calendarDate(time.day(at)),
    },
  );
  return (
    <IconRow
      icon="card-account-details-outline"
      title={holderName}
      detail={[state, company, ...credentials].filter(Boolean).join(' · ')}
      right={
        <Toggle
          label={t('include', { name: holderName })}
          value={included}
          onRequest={onSwitch}
        />
      }
    />
  );
}
