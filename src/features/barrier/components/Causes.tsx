import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { IconText, StatusCard } from '../../../shared/components';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import { useIsLive } from '../../../store/site';
import { causesOf } from '../utils/conditions';

export function Causes({ barrier }: { barrier: Barrier }): ReactElement | null {
  const { t } = useTranslation('barrier');
  const { moment } = useSiteTime();
  const language = useLanguage();
  const causes = causesOf({ t, language, moment }, barrier, useIsLive());
  if (!causes[0]) return null;
  return (
    <StatusCard tone={causes[0].tone}>
      {causes.map(({ icon, tone, text }) => (
        <IconText key={icon} icon={icon} tone={tone}>
          {text}
        </IconText>
      ))}
    </StatusCard>
  );
}
