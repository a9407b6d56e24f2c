import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { credentialMethodOf } from '../../../../domain/access/credentials';
import type { Movement } from '../../../../domain/movement';
import {
  permissionInput,
  type CredentialInput,
} from '../../../../domain/permission';
import { dayBounds, siteDateOf } from '../../../../domain/siteTime';
import { toIso } from '../../../../domain/time';
import { Button, Confirmation } from '../../../shared/components';
import { TextField, useZodForm } from '../../../shared/forms';
import { useCan, useSiteTime } from '../../../shared/hooks';
import { serverNow } from '../../../store/site';
import { BarrierPicture } from '../../pictures';
import { useAddPermission } from '../api/denials';

const nameForm = z.object({ holderName: permissionInput.shape.holderName });

interface Props {
  movement: Movement;
  who: string;
  disabled: boolean;
  onAdmitted: () => void;
}

/** Undefined where a permission for today would not help, or nothing was kept of the read. */
function credentialOf(movement: Movement): CredentialInput | undefined {
  const { reasonCode, plate, reading } = movement;
  const method = movement.method && credentialMethodOf(movement.method);
  const value = plate ?? reading;
  const helps =
    reasonCode === 'unknown_credential' || reasonCode === 'outside_validity';
  return helps && method && value ? { method, value } : undefined;
}

/** Adds a permission for this barrier that ends at midnight, and then opens. */
export function AdmitToday(props: Props): ReactElement | null {
  const { t } = useTranslation('desk');
  const [asking, setAsking] = useState(false);
  const credential = credentialOf(props.movement);
  if (!useCan('managePermissions') || !credential) return null;
  return (
    <>
      <Button
        grow
        compact
        kind="outline"
        icon="calendar-check"
        label={t('admit.word')}
        accessibilityLabel={`${t('admit.word')}: ${props.who}`}
        disabled={props.disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          {...props}
          credential={credential}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Question({
  movement: { barrierId, barrierName, holderName, plate, at },
  who,
  credential,
  disabled,
  onAdmitted,
  onClose,
}: Props & { credential: CredentialInput; onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const { zone } = useSiteTime();
  const adding = useAddPermission();
  const { control, handleSubmit } = useZodForm(nameForm, {
    holderName: holderName ?? plate ?? '',
  });
  const submit = handleSubmit(named => {
    if (disabled || adding.isPending) return;
    adding.mutate(
      {
        ...named,
        holderKind: plate ? 'vehicle' : 'person',
        credentials: [credential],
        targets: [barrierId],
        validFrom: at,
        validTo: toIso(dayBounds(siteDateOf(serverNow(), zone), zone).end),
      },
      {
        onSuccess: () => {
          onClose();
          onAdmitted();
        },
      },
    );
  });
  return (
    <Confirmation
      visible
      title={t('admit.question', { who })}
      message={t('admit.effect', { name: barrierName })}
      confirmLabel={t('admit.confirm')}
      busy={adding.isPending}
      disabled={disabled}
      error={adding.error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <BarrierPicture barrierId={barrierId} />
      <TextField
        control={control}
        name="holderName"
        label={t('admit.name')}
        onSubmitEditing={() => void submit()}
      />
    </Confirmation>
  );
}
