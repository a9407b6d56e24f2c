import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  credentialMethodOf,
  isSecret,
} from '../../../../domain/access/credentials';
import type { Movement } from '../../../../domain/movement';
import { Button } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { BlockDialog, type BlockSubject } from './BlockDialog';

interface Look {
  grow?: boolean;
  compact?: boolean;
}

/** Nothing for a role that may not block. */
export function BlockButton({
  subject,
  ...look
}: Look & { subject: BlockSubject }): ReactElement | null {
  const { t } = useTranslation('blocks');
  const [asking, setAsking] = useState(false);
  if (!useCan('block')) return null;
  return (
    <>
      <Button
        {...look}
        kind="dangerOutline"
        label={t('block')}
        accessibilityLabel={t('blockNamed', { name: subject.name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <BlockDialog subject={subject} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

/** Blocks the credential that a movement read. Nothing if it read none, or one that was blocked already. */
export function BlockAction({
  movement,
  ...look
}: Look & { movement: Movement }): ReactElement | null {
  const { t } = useTranslation('blocks');
  const { id, plate, reading, holderName, permissionId } = movement;
  const method = movement.method && credentialMethodOf(movement.method);
  // Nothing is kept of a PIN or a code that belongs to nobody.
  const wasKept = method && (permissionId || !isSecret(method));
  if (!wasKept || movement.reasonCode === 'blocked') return null;

  const kind = t(`permissions:method.${method}`);
  const name =
    plate ??
    reading ??
    (holderName ? t('ofHolder', { kind, name: holderName }) : kind);
  return (
    <BlockButton {...look} subject={{ name, source: { movementId: id } }} />
  );
}
