import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  wasDecidedOffline,
  type MovementDetail,
} from '../../../../domain/movement';
import { SECOND } from '../../../../domain/time';
import { phrases } from '../../../../domain/words/phrases';
import {
  Button,
  DockingSheet,
  IconText,
  Loaded,
} from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { MovementPicture } from '../../pictures';
import { useMovement } from '../api/history';
import { useMovementWords } from '../hooks/useMovementWords';
import { CheckList } from './CheckList';
import { HolderLink } from './HolderLink';
import { NextSteps } from './NextSteps';
import { WhatFollowed } from './WhatFollowed';

/** A report that took longer than this waited somewhere, which is worth saying. */
const NOTABLE_DELAY = 15 * SECOND;
/** A longer one would push the outcome out of the title's two lines. */
const LONGEST_NAME_IN_TITLE = 20;

interface Props {
  movementId: string | null;
  /** Beside a list, which stays usable. */
  docked?: boolean;
  onClose: () => void;
}

export function WhySheet({ movementId, ...sheet }: Props): ReactElement | null {
  return movementId ? (
    <Why key={movementId} id={movementId} {...sheet} />
  ) : null;
}

function Why({
  id: firstId,
  docked,
  onClose,
}: Omit<Props, 'movementId'> & { id: string }): ReactElement {
  const { t } = useTranslation('history');
  const words = useMovementWords();
  const time = useSiteTime();
  const [id, setId] = useState(firstId);
  const query = useMovement(id);
  const movement = query.data;

  function headOf(shown: MovementDetail): { title: string; subtitle: string } {
    const { barrierName, at, plate, holderName } = shown;
    const result = shown.result ?? 'forced';
    const who =
      shown.outcome === 'did_not_open'
        ? null
        : words.nameOf({ ...shown, userName: null });
    const name = who ?? barrierName;
    const fits = name.length <= LONGEST_NAME_IN_TITLE;
    return {
      title: fits
        ? t(who ? `why.${result}` : `why.barrier_${result}`, { name })
        : t(`why.it_${result}`),
      // The time leads, since long names are cut off.
      subtitle: phrases(
        `${time.date(at)}, ${time.seconds(at)}`,
        barrierName,
        !fits && who,
        plate && holderName,
      ),
    };
  }

  return (
    <DockingSheet
      visible
      modal={!docked}
      heightShare={0.85}
      onClose={onClose}
      {...(movement ? headOf(movement) : { title: t('why.loading') })}
      footer={movement && <NextSteps movement={movement} onLeave={onClose} />}
    >
      <Loaded query={query}>
        {shown => (
          <>
            {shown.hasPicture && (
              <MovementPicture
                movementId={shown.id}
                barrierName={shown.barrierName}
              />
            )}
            {shown.checks.length > 0 && <CheckList movement={shown} />}
            <WhatFollowed movement={shown} />
            <Remarks movement={shown} />
            {shown.denialId && (
              <Button
                compact
                kind="quiet"
                label={t('why.showDenial')}
                onPress={() => setId(shown.denialId ?? id)}
              />
            )}
            <HolderLink movement={shown} onLeave={onClose} />
          </>
        )}
      </Loaded>
    </DockingSheet>
  );
}

function Remarks({ movement }: { movement: MovementDetail }): ReactElement {
  const { t } = useTranslation('history');
  const time = useSiteTime();
  const words = useMovementWords();
  const { at, receivedAt, note, flagged, reading, method, checks } = movement;
  const delay = Date.parse(receivedAt) - Date.parse(at);
  const readingShown = checks.some(({ check }) => check === 'credential');
  return (
    <>
      {reading && method && method !== 'cloud' && !readingShown ? (
        <IconText icon="card-account-details-outline">
          {t('check.credential.readAs', {
            method: words.method[method],
            reading,
          })}
        </IconText>
      ) : null}
      {note ? (
        <IconText icon="note-text-outline" tone="plain">
          {t('why.note', { note })}
        </IconText>
      ) : null}
      {wasDecidedOffline(movement) && checks.length > 0 && (
        <IconText icon="lan-disconnect">{t('outage:why.hub')}</IconText>
      )}
      {flagged && (
        <IconText icon="clock-alert-outline" tone="warn">
          {t('why.flagged')}
        </IconText>
      )}
      {delay > NOTABLE_DELAY && (
        <IconText icon="clock-outline">
          {t('why.late', {
            date: time.dateTime(receivedAt),
            gap: time.duration(delay),
          })}
        </IconText>
      )}
    </>
  );
}
