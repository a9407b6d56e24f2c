import type { ReactElement } from 'react';
import type { ListGaps } from '../../../../domain/onSite';
import { gapLines } from '../../../../domain/words/rollCalls';
import { Column, IconText } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';

/** Why the readers' list may be wrong. */
export function Gaps({ gaps }: { gaps: ListGaps }): ReactElement | null {
  const lines = gapLines(gaps, useLanguage());
  if (lines.length === 0) return null;
  return (
    <Column gap="xs">
      {lines.map(line => (
        <IconText key={line} icon="alert-outline" tone="warn">
          {line}
        </IconText>
      ))}
    </Column>
  );
}
