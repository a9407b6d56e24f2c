import { useTranslation } from 'react-i18next';
import { abilityToAcknowledge, type Alert } from '../../../../domain/alert';
import { useCan } from '../../../shared/hooks';

/** Null where this user has nothing to acknowledge. */
export function useAcknowledgeLabel({ code, state }: Alert): string | null {
  const { t } = useTranslation('alerts');
  const allowed = useCan(abilityToAcknowledge(code));
  if (!allowed || state !== 'active') return null;
  return t(code === 'date_jumped' ? 'confirmDate' : 'acknowledge');
}
