import { useTranslation } from 'react-i18next';
import type { WaitingDenial } from '../../../../domain/denial';
import { capitalised } from '../../../../domain/text';
import { useMovementWords } from '../../history';

export function useDenialReason({ movement }: WaitingDenial): string {
  const { t } = useTranslation('desk');
  const words = useMovementWords();
  return movement.reasonCode === 'unknown_credential' && movement.plate
    ? t('unknownPlate')
    : capitalised(words.reason[movement.reasonCode]);
}
