import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconText } from '../../../shared/components';

export function EffectList({ effects }: { effects: string[] }): ReactElement {
  const { t } = useTranslation('modes');
  const lines = effects.length > 0 ? effects : [t('effect.none')];
  return (
    <Column gap="xs">
      {lines.map(line => (
        <IconText key={line} icon="arrow-right" tone="plain">
          {line}
        </IconText>
      ))}
    </Column>
  );
}
